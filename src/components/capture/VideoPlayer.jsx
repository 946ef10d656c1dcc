import { useEvent } from "expo";
import { VideoView } from "expo-video";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/common/AppText";
import IconButton from "@/components/common/IconButton";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useStore } from "@/hooks/useStore";
import { formatClock } from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import MediaBackdrop from "./MediaBackdrop";
import PendingData from "./PendingData";

export default function VideoPlayer({ capture, player, positionStore }) {
  const viewRef = useRef(null);
  const [isFullscreen, setIsFullscreen] = useState(false);
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: false });
  const { status } = useEvent(player, "statusChange", {
    status: player.status,
  });
  const position = useStore(positionStore, formatClock);

  return (
    <View style={styles.player}>
      <MediaBackdrop capture={capture} />
      <VideoView
        ref={viewRef}
        player={player}
        nativeControls={isFullscreen}
        playsInline
        surfaceType="textureView"
        allowsVideoFrameAnalysis={false}
        onFullscreenEnter={() => setIsFullscreen(true)}
        onFullscreenExit={() => setIsFullscreen(false)}
        style={styles.video}
      />
      <View style={[commonStyles.row, styles.controls]}>
        <IconButton
          icon={isPlaying ? "pause" : "play"}
          label={translateMessage(isPlaying ? "capture.pause" : "capture.play")}
          onPress={() => (isPlaying ? player.pause() : player.play())}
          style={styles.button}
        />
        <View style={commonStyles.badge}>
          <AppText
            variant="smallMeasurement"
            isCompact
          >{`${position} / ${formatClock(capture.durationMs)}`}</AppText>
        </View>
        <View style={commonStyles.fill} />
        <IconButton
          icon="expand-outline"
          label={translateMessage("capture.fullScreen")}
          onPress={() => viewRef.current.enterFullscreen()}
          style={styles.button}
        />
      </View>
      {status === "error" && (
        <View
          style={[StyleSheet.absoluteFill, commonStyles.centered, styles.error]}
        >
          <PendingData status="error" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    flex: 1,
    justifyContent: "flex-end",
    overflow: "hidden",
    backgroundColor: colors.black,
  },
  video: { position: "absolute", width: "100%", height: "100%" },
  controls: { padding: sizes.md },
  button: { backgroundColor: colors.controlOverCamera },
  error: { backgroundColor: colors.card },
});
