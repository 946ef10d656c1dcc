import { connectWords } from "./camera/connectWords";
import { createCameraService } from "./camera/createCameraService";
import { createLiveOverlayService } from "./camera/createLiveOverlayService";
import { createPhotoService } from "./capture/createPhotoService";
import { createRecordingService } from "./capture/createRecordingService";
import { connectWakeLock } from "./connectWakeLock";
import { createPermissionService } from "./createPermissionService";
import { createSettingsService } from "./createSettingsService";
import { createToastService } from "./createToastService";
import { createCaptureActions } from "./library/createCaptureActions";
import { createLibraryService } from "./library/createLibraryService";
import { createSharingService } from "./library/createSharingService";
import { createProcessingService } from "./processing/createProcessingService";

/**
 * Builds the app's services on `adapters`; each may use the ones before it. `launch` resolves when the
 * first screen can be chosen. Captures load independently of it, so their number never delays the camera.
 */
export function createServices(adapters) {
  const services = { adapters };
  services.toasts = createToastService();
  services.settings = createSettingsService(services);
  services.permissions = createPermissionService(services);
  services.camera = createCameraService(services);
  services.liveOverlay = createLiveOverlayService(services);
  services.library = createLibraryService(services);
  services.processing = createProcessingService(services);
  services.photos = createPhotoService(services);
  services.recording = createRecordingService(services);
  services.captureActions = createCaptureActions(services);
  services.sharing = createSharingService(services);
  connectWords(services);
  connectWakeLock(services);

  services.launch = Promise.all([
    services.settings.loadSettings(),
    services.permissions.refreshPermissions(),
  ]);
  services.library.loadCapturesUntil((captures) => captures.length > 0);
  return services;
}
