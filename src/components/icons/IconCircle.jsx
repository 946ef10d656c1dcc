import { View } from "react-native";
import colors from "@/constants/colors";
import commonStyles from "@/styles/common.styles";
import Icon from "./Icon";

export default function IconCircle({ name, color, diameter = 40 }) {
  const circleStyle = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor: colors.control,
  };
  return (
    <View style={[commonStyles.centered, circleStyle]}>
      <Icon name={name} color={color} size={Math.round(diameter * 0.54)} />
    </View>
  );
}
