import GalleryScreenContent from "@/components/gallery/GalleryScreenContent";

export default function GalleryScreen() {
  return <GalleryScreenContent />;
}
