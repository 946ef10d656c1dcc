import { router } from "expo-router";
import IconRow from "@/components/common/IconRow";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";

export default function LinkRow({ href, ...rowProps }) {
  return (
    <IconRow onPress={() => router.navigate(href)} {...rowProps}>
      <Icon name="chevron-forward" size={20} color={colors.textSecondary} />
    </IconRow>
  );
}
