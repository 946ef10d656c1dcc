import { ScrollView, StyleSheet, View } from "react-native";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useIsSmallScreen } from "@/hooks/useIsSmallScreen";
import commonStyles from "@/styles/common.styles";
import AppButton from "./AppButton";
import AppText from "./AppText";

/** An empty, blocked or error state with its next step. `graphic` replaces the icon; omit both to save space. */
export default function StatusPanel({
  icon,
  iconColor = colors.primaryOnDark,
  graphic,
  title,
  body,
  actionTitle,
  onAction,
  children,
}) {
  const isSmallScreen = useIsSmallScreen();
  const haloStyle = [styles.halo, { padding: isSmallScreen ? 5 : 18 }];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[commonStyles.centered, styles.panel]}
    >
      {(icon !== undefined || graphic !== undefined) && (
        <View style={[haloStyle, !isSmallScreen && styles.outerHalo]}>
          <View style={haloStyle}>
            <View style={[styles.halo, { padding: isSmallScreen ? 14 : 28 }]}>
              {graphic ?? (
                <Icon
                  name={icon}
                  size={isSmallScreen ? 32 : 48}
                  color={iconColor}
                />
              )}
            </View>
          </View>
        </View>
      )}
      <AppText variant="heading" style={commonStyles.centeredText}>
        {title}
      </AppText>
      {body !== undefined && (
        <AppText style={[commonStyles.centeredText, styles.body]}>
          {body}
        </AppText>
      )}
      {onAction !== undefined && (
        <AppButton
          title={actionTitle}
          onPress={onAction}
          style={styles.action}
        />
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    gap: sizes.sm,
    paddingHorizontal: sizes.xxl,
    paddingVertical: sizes.md,
  },
  halo: {
    borderRadius: sizes.radiusFull,
    backgroundColor: colors.primaryHalo,
  },
  outerHalo: { marginBottom: sizes.md },
  body: { maxWidth: 320 },
  action: { marginTop: sizes.md },
});
