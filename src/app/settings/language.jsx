import LanguagePicker from "@/components/settings/LanguagePicker";

export default function WordLanguageScreen() {
  return <LanguagePicker />;
}
