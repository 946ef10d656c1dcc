import IconButton from "@/components/common/IconButton";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import { translateMessage } from "@/i18n/translate";

const ZOOM_STOPS = [1, 2, 4];

function getNextZoom(zoom, { minZoom, maxZoom }) {
  const stops = ZOOM_STOPS.map((stop) => Math.min(stop, maxZoom));
  return stops.find((stop) => stop > zoom) ?? minZoom;
}

export default function ZoomButton({ style }) {
  const { camera } = useServices();
  const { zoom, capabilities } = useStore(camera.store);
  if (capabilities.maxZoom <= capabilities.minZoom) return null;

  const text = `${Number(zoom.toFixed(1))}×`;
  return (
    <IconButton
      text={text}
      label={translateMessage("camera.zoom", { zoom: text })}
      onPress={() => camera.setZoom(getNextZoom(zoom, capabilities))}
      style={style}
    />
  );
}
