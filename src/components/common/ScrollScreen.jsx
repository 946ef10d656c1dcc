import { ScrollView } from "react-native";
import { useListPadding } from "@/hooks/useListPadding";
import Screen from "./Screen";
import ScreenHeader from "./ScreenHeader";

export default function ScrollScreen({ title, sheet, children }) {
  const listPadding = useListPadding();
  return (
    <Screen sheet={sheet}>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={listPadding}>{children}</ScrollView>
    </Screen>
  );
}
