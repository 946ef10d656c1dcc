import { StyleSheet, View } from "react-native";
import AppText from "@/components/common/AppText";
import colors from "@/constants/colors";
import { countJointsAbove } from "@/detection/qualification";
import { formatPercent } from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";
import { formatPoseValues } from "@/overlay/formatOverlayText";
import commonStyles from "@/styles/common.styles";
import { floorPercent, toPercent } from "@/utils/numbers";

export default function InspectionSummary({ inspection }) {
  const { pose, person, threshold, maxThreshold, lock } = inspection;
  const summary = translateMessage(
    lock ? "inspector.lockSummary" : "inspector.photoSummary",
    {
      joints: countJointsAbove(person, threshold),
      threshold: toPercent(threshold),
      limit: floorPercent(maxThreshold),
    },
  );
  const values = {
    form: formatPercent(person.score),
    people: formatPoseValues(pose).people,
  };

  return (
    <>
      <AppText>{summary}</AppText>
      <View style={commonStyles.row}>
        {Object.entries(values).map(([name, text]) => (
          <View key={name} style={[commonStyles.badge, styles.badge]}>
            <AppText
              variant="smallMeasurement"
              isCompact
            >{`${translateMessage(`overlay.${name}`)} ${text}`}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { backgroundColor: colors.control },
});
