import StatusPanel from "@/components/common/StatusPanel";
import { translate } from "@/i18n/translate";
import { openCamera } from "@/utils/navigation";
import GalleryPlaceholder from "./GalleryPlaceholder";

export default function GalleryEmptyState({ gallery, filter, onShowAll }) {
  if (gallery.isLoading) return <GalleryPlaceholder />;
  if (gallery.hasLoadError) {
    return (
      <StatusPanel
        icon="warning-outline"
        title={translate("gallery.loadErrorTitle")}
        body={translate("gallery.loadErrorBody")}
        actionTitle={translate("common.retry")}
        onAction={gallery.retryLoading}
      />
    );
  }
  if (gallery.hasAnyCapture) {
    return (
      <StatusPanel
        icon={filter === "video" ? "videocam-outline" : "camera-outline"}
        title={translate(
          filter === "video" ? "gallery.noVideos" : "gallery.noPhotos",
        )}
        actionTitle={translate("gallery.showAll")}
        onAction={onShowAll}
      />
    );
  }
  return (
    <StatusPanel
      icon="images-outline"
      title={translate("gallery.emptyTitle")}
      body={translate("gallery.emptyBody")}
      actionTitle={translate("common.openCamera")}
      onAction={openCamera}
    />
  );
}
