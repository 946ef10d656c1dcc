import ScrollScreen from "@/components/common/ScrollScreen";
import AboutSection from "@/components/settings/AboutSection";
import CaptureSection from "@/components/settings/CaptureSection";
import DetectionSection from "@/components/settings/DetectionSection";
import ReadingsSection from "@/components/settings/ReadingsSection";
import StorageSection from "@/components/settings/StorageSection";
import WordsSection from "@/components/settings/WordsSection";
import { useSheet } from "@/hooks/useSheet";
import { translateMessage } from "@/i18n/translate";

export default function SettingsScreen() {
  const { sheet, openSheet } = useSheet();
  return (
    <ScrollScreen title={translateMessage("settings.title")} sheet={sheet}>
      <DetectionSection />
      <WordsSection />
      <CaptureSection />
      <ReadingsSection />
      <StorageSection onOpenSheet={openSheet} />
      <AboutSection />
    </ScrollScreen>
  );
}
