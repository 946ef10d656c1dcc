import { StyleSheet } from "react-native";
import sizes from "@/constants/sizes";
import AppText from "./AppText";

export default function SectionTitle({ children }) {
  return (
    <AppText variant="section" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: "flex-start", paddingTop: sizes.lg, paddingBottom: 10 },
});
