import { StyleSheet, View } from "react-native";
import sizes from "@/constants/sizes";
import { useIsSmallScreen } from "@/hooks/useIsSmallScreen";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import { navigateBack } from "@/utils/navigation";
import AppText from "./AppText";
import IconButton from "./IconButton";

const MAX_LARGE_TITLE_LENGTH = 11;

/** `leading` replaces the back button. With a `subtitle` the title is smaller. */
export default function ScreenHeader({ title, subtitle, leading, trailing }) {
  const isLongTitle = title?.length > MAX_LARGE_TITLE_LENGTH;
  const titleVariant = useIsSmallScreen() || isLongTitle ? "heading" : "title";
  return (
    <View style={styles.header}>
      {leading ?? (
        <IconButton
          icon="chevron-back"
          label={translateMessage("common.back")}
          onPress={navigateBack}
        />
      )}
      <View style={commonStyles.textColumn}>
        {title !== undefined && (
          <AppText
            variant={subtitle ? "section" : titleVariant}
            isCompact
            numberOfLines={isLongTitle && !subtitle ? 2 : 1}
            adjustsFontSizeToFit={!subtitle}
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" isCompact numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.md,
    paddingHorizontal: sizes.lg,
    paddingVertical: sizes.sm,
  },
});
