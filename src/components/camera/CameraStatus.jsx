import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import AppText from "@/components/common/AppText";
import StatusPanel from "@/components/common/StatusPanel";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import CameraNotices from "./CameraNotices";

const MIN_HEIGHT_FOR_ICON = 740;

export default function CameraStatus() {
  const { camera } = useServices();
  const status = useStore(camera.store, (state) => state.status);
  const { height } = useWindowDimensions();

  if (status === "ready") return <CameraNotices />;
  if (status === "starting") {
    return (
      <View style={[commonStyles.centered, styles.starting]}>
        <ActivityIndicator color={colors.primaryOnDark} />
        <AppText>{translateMessage("camera.starting")}</AppText>
      </View>
    );
  }
  const keyPrefix = status === "no-camera" ? "camera.missing" : "camera.error";
  return (
    <StatusPanel
      icon={height >= MIN_HEIGHT_FOR_ICON ? "videocam-off-outline" : undefined}
      title={translateMessage(`${keyPrefix}Title`)}
      body={translateMessage(`${keyPrefix}Body`)}
      actionTitle={translateMessage("common.retry")}
      onAction={camera.restartCamera}
    />
  );
}

const styles = StyleSheet.create({
  starting: { flex: 1, gap: sizes.md },
});
