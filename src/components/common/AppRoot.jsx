import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import colors from "@/constants/colors";
import { getDirectionStyle } from "@/styles/direction.styles";

export default function AppRoot({ children }) {
  return (
    <GestureHandlerRootView style={[styles.root, getDirectionStyle()]}>
      <StatusBar style="light" />
      {children}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
