import { ScrollView, StyleSheet, View } from "react-native";
import Icon from "@/components/icons/Icon";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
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
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[commonStyles.centered, styles.panel]}
    >
      {(icon !== undefined || graphic !== undefined) && (
        <View style={[styles.halo, styles.outerHalo]}>
          <View style={styles.halo}>
            <View style={[styles.halo, styles.innerHalo]}>
              {graphic ?? <Icon name={icon} size={48} color={iconColor} />}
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
  panel: { flexGrow: 1, gap: sizes.sm, padding: sizes.xxl },
  halo: {
    padding: 18,
    borderRadius: sizes.radiusFull,
    backgroundColor: colors.primaryHalo,
  },
  outerHalo: { marginBottom: sizes.md },
  innerHalo: {
    width: 104,
    height: 104,
    alignItems: "center",
    justifyContent: "center",
  },
  body: { maxWidth: 320 },
  action: { marginTop: sizes.md },
});
