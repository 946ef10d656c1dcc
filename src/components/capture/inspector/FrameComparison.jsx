import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/common/AppText";
import StoredImage from "@/components/common/StoredImage";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useCaptureData } from "@/hooks/useCaptureData";
import { translateMessage } from "@/i18n/translate";
import { loadCleanFrame } from "@/services/library/videoFrames";
import commonStyles from "@/styles/common.styles";
import PendingData from "../PendingData";
import SkeletonCanvas from "./SkeletonCanvas";

function LabelledFrame({ label, aspectRatio, children }) {
  return (
    <View
      accessible
      accessibilityRole="image"
      aria-label={label}
      style={[styles.frame, { aspectRatio }]}
    >
      {children}
      <View style={[commonStyles.badge, styles.label]}>
        <AppText
          variant="smallLabel"
          maxFontSizeMultiplier={1}
          style={[commonStyles.shrink, styles.labelText]}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

/** The original's frame, beside the same frame with the inspected skeleton. */
export default function FrameComparison({ capture, inspection }) {
  const { status, value: framePath } = useCaptureData(
    loadCleanFrame,
    capture.id,
    inspection.lock?.firedT,
  );
  const [sourceRatio, setSourceRatio] = useState(inspection.pose.frameRatio);
  const image = framePath && (
    <StoredImage
      path={framePath}
      onLoad={({ source }) => setSourceRatio(source.width / source.height)}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <View style={styles.frames}>
      <LabelledFrame
        label={translateMessage("inspector.cleanFrame")}
        aspectRatio={sourceRatio}
      >
        {image}
        {status !== "ready" && <PendingData status={status} />}
        {status === "ready" && !framePath && (
          <AppText variant="caption" style={commonStyles.emptyText}>
            {translateMessage("inspector.originalRemoved")}
          </AppText>
        )}
      </LabelledFrame>
      <LabelledFrame
        label={translateMessage("inspector.figureTitle")}
        aspectRatio={sourceRatio}
      >
        {image}
        <SkeletonCanvas inspection={inspection} sourceRatio={sourceRatio} />
      </LabelledFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  frames: { flexDirection: "row", gap: sizes.sm },
  frame: {
    flex: 1,
    justifyContent: "center",
    borderRadius: sizes.radiusMd,
    overflow: "hidden",
    backgroundColor: colors.background,
  },
  label: { position: "absolute", start: 6, bottom: 6, maxWidth: "92%" },
  labelText: { fontSize: 11, paddingVertical: sizes.xxs },
});
