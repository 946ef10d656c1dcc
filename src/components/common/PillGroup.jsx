import { ScrollView, StyleSheet, View } from "react-native";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useIsSmallScreen } from "@/hooks/useIsSmallScreen";
import commonStyles from "@/styles/common.styles";
import AppPressable from "./AppPressable";
import AppText from "./AppText";

const VARIANT_COLORS = {
  filled: {
    fill: colors.control,
    selectedFill: colors.primary,
    selectedText: colors.white,
  },
  plain: {
    fill: colors.scrimClear,
    selectedFill: colors.white,
    selectedText: colors.background,
  },
};

/** A single choice among `options` of `{ value, label }`. It scrolls sideways when the labels do not fit. */
export default function PillGroup({
  options,
  value,
  onChange,
  variant = "filled",
  contentStyle,
}) {
  const { fill, selectedFill, selectedText } = VARIANT_COLORS[variant];
  const paddingHorizontal = useIsSmallScreen() ? 9 : 14;
  return (
    <ScrollView
      horizontal
      accessibilityRole="radiogroup"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.group}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={String(option.value)}
            accessibilityRole="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                commonStyles.centered,
                styles.pill,
                {
                  paddingHorizontal,
                  backgroundColor: isSelected ? selectedFill : fill,
                },
              ]}
            >
              <AppText
                variant="label"
                isCompact
                color={isSelected ? selectedText : colors.text}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: sizes.sm },
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  pill: {
    minWidth: sizes.touchTarget,
    minHeight: 34,
    borderRadius: sizes.radiusFull,
    overflow: "hidden",
  },
});
