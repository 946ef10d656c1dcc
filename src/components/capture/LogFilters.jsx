import { StyleSheet, View } from "react-native";
import PillGroup from "@/components/common/PillGroup";
import SectionTitle from "@/components/common/SectionTitle";
import sizes from "@/constants/sizes";
import { translateMessage } from "@/i18n/translate";
import { LOG_FILTERS } from "@/sessionLog/buildLogRows";

export default function LogFilters({ value, onChange }) {
  const options = LOG_FILTERS.map((filter) => ({
    value: filter,
    label: translateMessage(filter === "all" ? "common.all" : `log.${filter}`),
  }));
  return (
    <>
      <View style={styles.inset}>
        <SectionTitle>{translateMessage("log.title")}</SectionTitle>
      </View>
      <PillGroup
        options={options}
        value={value}
        onChange={onChange}
        contentStyle={styles.inset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: sizes.lg },
});
