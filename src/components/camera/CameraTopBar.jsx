import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import IconButton from "@/components/common/IconButton";
import Icon from "@/components/icons/Icon";
import { ASPECTS } from "@/constants/captures";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";
import { useStore } from "@/hooks/useStore";
import { formatAspect } from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import { TOP_BAR_HEIGHT } from "@/utils/viewfinderLayout";
import RecordingTimer from "./RecordingTimer";

function ToggleButton({ isOn, ...props }) {
  return (
    <IconButton
      accessibilityRole="switch"
      aria-checked={isOn}
      style={isOn ? styles.activeButton : styles.button}
      {...props}
    />
  );
}

function SoundIndicator({ hasAudio }) {
  const label = translateMessage(
    hasAudio ? "camera.withSound" : "camera.withoutSound",
  );
  return (
    <View
      accessible
      accessibilityRole="image"
      aria-label={label}
      style={[commonStyles.centered, styles.button, styles.indicator]}
    >
      <Icon name={hasAudio ? "mic-outline" : "mic-off-outline"} />
    </View>
  );
}

export default function CameraTopBar() {
  const { camera, recording, toasts } = useServices();
  const hasTorch = useStore(
    camera.store,
    (state) => state.capabilities.hasTorch,
  );
  const isTorchOn = useStore(camera.store, (state) => state.isTorchOn);
  const { phase, startT, hasAudio } = useStore(recording.store);
  const [aspect, setAspect] = useSetting("aspect");
  const [areWordsEnabled, setWordsEnabled] = useSetting("wordsEnabled");
  const isRecording = startT !== null;

  function toggleWords() {
    // The first word is at least 10 s away, so the toggle needs its own feedback.
    if (!areWordsEnabled) toasts.showToast("toasts.wordsEnabled");
    setWordsEnabled(!areWordsEnabled);
  }

  return (
    <View style={[commonStyles.row, commonStyles.passesTouches, styles.bar]}>
      {hasTorch && (
        <ToggleButton
          icon="flashlight-outline"
          label={translateMessage("camera.torch")}
          isOn={isTorchOn}
          onPress={camera.toggleTorch}
        />
      )}
      <ToggleButton
        icon="chatbubble-ellipses-outline"
        label={translateMessage("settings.words")}
        isOn={areWordsEnabled}
        onPress={toggleWords}
      />
      {!isRecording && (
        <IconButton
          text={formatAspect(aspect)}
          label={translateMessage("camera.aspect", {
            aspect: formatAspect(aspect),
          })}
          disabled={phase !== "idle"}
          onPress={() =>
            setAspect(ASPECTS[(ASPECTS.indexOf(aspect) + 1) % ASPECTS.length])
          }
          style={styles.button}
        />
      )}
      <View style={[commonStyles.fill, commonStyles.ignoresTouches]} />
      {isRecording && <RecordingTimer startT={startT} />}
      {isRecording ? (
        <SoundIndicator hasAudio={hasAudio} />
      ) : (
        <IconButton
          icon="settings-outline"
          label={translateMessage("settings.title")}
          onPress={() => router.navigate("/settings")}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: TOP_BAR_HEIGHT, paddingHorizontal: sizes.lg },
  button: { backgroundColor: colors.controlOverCamera },
  activeButton: { backgroundColor: colors.primary },
  indicator: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.radiusFull,
  },
});
