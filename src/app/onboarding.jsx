import FirstRunNotice from "@/components/onboarding/FirstRunNotice";

export default function OnboardingScreen() {
  return <FirstRunNotice />;
}
