import { StyleSheet, View } from "react-native";
import IconRow from "@/components/common/IconRow";
import Section from "@/components/common/Section";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { translateMessage } from "@/i18n/translate";
import LockRow from "./LockRow";

export default function StrongestLocks({ locks, ...rowProps }) {
  return (
    <View style={styles.container}>
      <Section title={translateMessage("capture.strongestLocks")}>
        {locks.map((lock) => (
          <LockRow key={lock.lockId} lock={lock} {...rowProps} />
        ))}
        {locks.length === 0 && (
          <IconRow
            icon="body-outline"
            iconColor={colors.textSecondary}
            title={translateMessage("capture.noLocksTitle")}
            hint={translateMessage("capture.noLocksBody")}
          />
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -sizes.sm, paddingHorizontal: sizes.lg },
});
