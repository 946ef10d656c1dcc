import { StyleSheet, View } from "react-native";
import AppText from "@/components/common/AppText";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import { floorPercent, toPercent } from "@/utils/numbers";

/** Indices into the 17 joints, left then right. */
const TABLE_ROWS = {
  nose: [0],
  eye: [1, 2],
  ear: [3, 4],
  shoulder: [5, 6],
  elbow: [7, 8],
  wrist: [9, 10],
  hip: [11, 12],
  knee: [13, 14],
  ankle: [15, 16],
};

function ConfidenceBar({ label, confidence, threshold }) {
  // Rounding up could show a joint that failed with the same number as the threshold.
  const percent = floorPercent(confidence);
  const fillColor =
    confidence >= threshold ? colors.lock : colors.textSecondary;
  return (
    <View
      accessible
      aria-label={`${label}: ${percent}%`}
      style={[commonStyles.row, commonStyles.fill]}
    >
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            { width: `${percent}%`, backgroundColor: fillColor },
          ]}
        />
        <View
          style={[styles.thresholdTick, { start: `${toPercent(threshold)}%` }]}
        />
      </View>
      <AppText variant="smallMeasurement" isCompact style={styles.value}>
        {percent}
      </AppText>
    </View>
  );
}

export default function ConfidenceTable({ joints, threshold }) {
  const sideNames = [
    translateMessage("inspector.left"),
    translateMessage("inspector.right"),
  ];

  function renderRow([name, jointIndices]) {
    const jointName = translateMessage(`inspector.joints.${name}`);
    const isPaired = jointIndices.length === 2;
    return (
      <View key={name} style={styles.row}>
        <AppText variant="label" isCompact style={styles.nameColumn}>
          {jointName}
        </AppText>
        {jointIndices.map((jointIndex, sideIndex) => (
          <ConfidenceBar
            key={jointIndex}
            label={
              isPaired ? `${jointName}, ${sideNames[sideIndex]}` : jointName
            }
            confidence={joints[jointIndex].confidence}
            threshold={threshold}
          />
        ))}
        {!isPaired && <View style={commonStyles.fill} />}
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <AppText variant="caption" isCompact style={styles.nameColumn}>
          {translateMessage("inspector.joint")}
        </AppText>
        {sideNames.map((sideName) => (
          <AppText
            key={sideName}
            variant="caption"
            isCompact
            style={commonStyles.fill}
          >
            {sideName}
          </AppText>
        ))}
      </View>
      {Object.entries(TABLE_ROWS).map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 22,
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.sm,
  },
  nameColumn: { width: 108 },
  track: {
    flex: 1,
    height: 4,
    justifyContent: "center",
    alignItems: "flex-start",
    borderRadius: 2,
    backgroundColor: colors.controlStrong,
  },
  fill: { height: 4, borderRadius: 2 },
  thresholdTick: {
    position: "absolute",
    width: 2,
    height: 10,
    borderRadius: 1,
    backgroundColor: colors.white,
  },
  value: { minWidth: 20 },
});
