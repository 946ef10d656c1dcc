import StatusPanel from "@/components/common/StatusPanel";
import { translateMessage } from "@/i18n/translate";
import { openCamera } from "@/utils/navigation";
import GalleryPlaceholder from "./GalleryPlaceholder";

export default function GalleryEmptyState({ gallery, filter, onShowAll }) {
  if (gallery.isLoading) return <GalleryPlaceholder />;
  if (gallery.hasLoadError) {
    return (
      <StatusPanel
        icon="warning-outline"
        title={translateMessage("gallery.loadErrorTitle")}
        body={translateMessage("gallery.loadErrorBody")}
        actionTitle={translateMessage("common.retry")}
        onAction={gallery.retryLoading}
      />
    );
  }
  if (gallery.hasAnyCapture) {
    return (
      <StatusPanel
        icon={filter === "video" ? "videocam-outline" : "camera-outline"}
        title={translateMessage(
          filter === "video" ? "gallery.noVideos" : "gallery.noPhotos",
        )}
        actionTitle={translateMessage("gallery.showAll")}
        onAction={onShowAll}
      />
    );
  }
  return (
    <StatusPanel
      icon="images-outline"
      title={translateMessage("gallery.emptyTitle")}
      body={translateMessage("gallery.emptyBody")}
      actionTitle={translateMessage("common.openCamera")}
      onAction={openCamera}
    />
  );
}
