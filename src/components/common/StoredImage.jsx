import { Image } from "expo-image";
import { useServices } from "@/hooks/useServices";

/** Shows the image file at `path`. There is no disk cache, because it would outlive a deleted capture. */
export default function StoredImage({ path, alt = "", ...imageProps }) {
  const { adapters } = useServices();
  return (
    <Image
      alt={alt}
      source={{ uri: adapters.files.getUri(path) }}
      cachePolicy="memory"
      recyclingKey={path}
      {...imageProps}
    />
  );
}
