import { StyleSheet, View } from "react-native";
import sizes from "@/constants/sizes";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import { useToastPosition } from "@/hooks/useToastPosition";
import commonStyles from "@/styles/common.styles";
import Toast from "./Toast";

export default function ToastHost() {
  const toast = useStore(useServices().toasts.store);
  const position = useToastPosition();
  return (
    <View style={[commonStyles.passesTouches, styles.host, position]}>
      {toast && <Toast key={toast.id} toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: sizes.md, right: sizes.md },
});
