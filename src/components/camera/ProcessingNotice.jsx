import { StyleSheet, View } from "react-native";
import AppText from "@/components/common/AppText";
import ProcessingRing from "@/components/common/ProcessingRing";
import sizes from "@/constants/sizes";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";

// Captures are listed newest first, and the queue works on the oldest.
function findActiveVideo({ captures }) {
  return captures.findLast(
    ({ kind, status }) => kind === "video" && status === "processing",
  );
}

export default function ProcessingNotice() {
  const capture = useStore(useServices().library.store, findActiveVideo);
  if (!capture) return null;
  return (
    <View style={[commonStyles.badge, styles.notice]}>
      <ProcessingRing captureId={capture.id} size={18} />
      <AppText variant="label" isCompact aria-hidden>
        {translateMessage("common.processing")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: "center",
    minHeight: 30,
    marginTop: sizes.xs,
    gap: sizes.sm,
    paddingHorizontal: sizes.md,
    borderRadius: sizes.radiusFull,
  },
});
