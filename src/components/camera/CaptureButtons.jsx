import { StyleSheet, View } from "react-native";
import IconButton from "@/components/common/IconButton";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import { translateMessage } from "@/i18n/translate";
import GalleryButton from "./GalleryButton";
import RecordButton from "./RecordButton";
import ZoomButton from "./ZoomButton";

export default function CaptureButtons() {
  const { camera, photos, recording } = useServices();
  const isReady = useStore(camera.store, camera.isReady);
  const isStarting = useStore(
    camera.store,
    (state) => state.status === "starting",
  );
  const canFlip = useStore(camera.store, (state) => state.capabilities.canFlip);
  const { phase, startT } = useStore(recording.store);
  const isRecording = startT !== null;

  return (
    <View style={styles.row}>
      <GalleryButton disabled={phase !== "idle"} />
      <IconButton
        icon="camera"
        color={colors.background}
        label={translateMessage("camera.takePhoto")}
        disabled={!isReady}
        onPress={photos.takePhoto}
        style={[styles.button, styles.shutter]}
      />
      <RecordButton
        isRecording={isRecording}
        disabled={!isReady || phase === "starting" || phase === "stopping"}
        onPress={
          isRecording ? recording.stopRecording : recording.startRecording
        }
      />
      <View style={styles.button}>
        <ZoomButton style={styles.button} />
      </View>
      <View style={styles.button}>
        {isRecording && (
          <IconButton
            icon="flag-outline"
            label={translateMessage("camera.mark")}
            onPress={recording.addMark}
            style={styles.button}
          />
        )}
        {!isRecording && canFlip && (
          <IconButton
            icon="camera-reverse-outline"
            label={translateMessage("camera.flip")}
            disabled={isStarting || phase !== "idle"}
            onPress={camera.flipCamera}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingTop: sizes.sm,
  },
  button: {
    width: sizes.buttonHeight,
    height: sizes.buttonHeight,
    paddingHorizontal: 0,
  },
  shutter: { backgroundColor: colors.white },
});
