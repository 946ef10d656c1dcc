import { StyleSheet, View } from "react-native";
import IconCircle from "@/components/icons/IconCircle";
import sizes from "@/constants/sizes";
import commonStyles from "@/styles/common.styles";
import AppPressable from "./AppPressable";
import AppText from "./AppText";

/** A row of icon, title, hint and trailing `children`. It is a button when it has `onPress`. */
export default function IconRow({
  icon,
  iconColor,
  title,
  titleColor,
  hint,
  children,
  style,
  ...pressableProps
}) {
  const content = (
    <>
      {icon !== undefined && <IconCircle name={icon} color={iconColor} />}
      <View style={commonStyles.textColumn}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
      </View>
      {children}
    </>
  );
  if (!pressableProps.onPress)
    return <View style={[styles.row, style]}>{content}</View>;
  return (
    <AppPressable style={[styles.row, style]} {...pressableProps}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.md,
    paddingHorizontal: sizes.lg,
    paddingVertical: sizes.md,
  },
});
