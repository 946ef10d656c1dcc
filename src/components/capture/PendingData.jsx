import AppText from "@/components/common/AppText";
import LoadingIndicator from "@/components/common/LoadingIndicator";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";

/** Stands in for capture data whose `status` is "loading" or "error". */
export default function PendingData({ status }) {
  if (status === "loading") return <LoadingIndicator />;
  return (
    <AppText style={commonStyles.emptyText}>
      {translateMessage("capture.readError")}
    </AppText>
  );
}
