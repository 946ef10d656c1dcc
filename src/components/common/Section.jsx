import { Children } from "react";
import { StyleSheet, View } from "react-native";
import colors from "@/constants/colors";
import commonStyles from "@/styles/common.styles";
import SectionTitle from "./SectionTitle";

/** A titled card with a divider between its children. */
export default function Section({ title, children }) {
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={commonStyles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: colors.control },
});
