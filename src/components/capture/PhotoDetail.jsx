import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import sizes from "@/constants/sizes";
import { useCaptureData } from "@/hooks/useCaptureData";
import { readPhotoState } from "@/repositories/trackRepository";
import InspectorSheet from "./inspector/InspectorSheet";
import PendingData from "./PendingData";
import PhotoValues from "./PhotoValues";
import PhotoViewer from "./PhotoViewer";

const VIEWER_HEIGHT_FRACTION = 0.46;

export default function PhotoDetail({ capture, onOpenSheet }) {
  const { height } = useWindowDimensions();
  const { status, value: overlayState } = useCaptureData(
    readPhotoState,
    capture.id,
  );
  return (
    <>
      <View style={{ height: height * VIEWER_HEIGHT_FRACTION }}>
        <PhotoViewer capture={capture} />
      </View>
      <ScrollView contentContainerStyle={styles.values}>
        {overlayState ? (
          <PhotoValues
            overlayState={overlayState}
            onInspect={() => onOpenSheet(InspectorSheet, { capture })}
          />
        ) : (
          <PendingData status={status} />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  values: { paddingHorizontal: sizes.lg, paddingBottom: sizes.lg },
});
