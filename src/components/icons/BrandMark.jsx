import { Image } from "expo-image";

export default function BrandMark({ size }) {
  return (
    <Image
      alt=""
      source={require("../../../assets/images/mark.png")}
      style={{ width: size, height: size }}
    />
  );
}
