import LicenceList from "@/components/settings/LicenceList";

export default function LicencesScreen() {
  return <LicenceList />;
}
