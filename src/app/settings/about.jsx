import AboutScreenContent from "@/components/settings/AboutScreenContent";

export default function AboutScreen() {
  return <AboutScreenContent />;
}
