import { useState } from "react";
import AppButton from "@/components/common/AppButton";
import AppText from "@/components/common/AppText";
import LookTiles from "@/components/common/LookTiles";
import SwitchRow from "@/components/common/SwitchRow";
import { useServices } from "@/hooks/useServices";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import BottomSheet from "./BottomSheet";

const SWITCHES = [
  { name: "hasOverlay", icon: "body-outline", titleKey: "reexport.overlay" },
  {
    name: "hasReadings",
    icon: "magnet-outline",
    titleKey: "settings.readings",
  },
  {
    name: "hasWords",
    icon: "chatbubble-ellipses-outline",
    titleKey: "settings.words",
  },
];

export default function ReexportSheet({ capture, onClose }) {
  const { captureActions } = useServices();
  // Until a look is chosen, each frame keeps the look that it has in `capture`.
  const [options, setOptions] = useState({
    look: capture.overlayOverrides.look ?? null,
    hasOverlay: true,
    hasReadings: true,
    hasWords: true,
  });

  function exportCapture() {
    onClose();
    captureActions.exportAgain(capture, options);
  }

  return (
    <BottomSheet
      title={translateMessage("reexport.title")}
      footer={
        <AppButton
          title={translateMessage("reexport.export")}
          onPress={exportCapture}
        />
      }
      onClose={onClose}
    >
      <AppText>{translateMessage("reexport.body")}</AppText>
      <LookTiles
        value={options.look ?? capture.look}
        style={commonStyles.flushRow}
        onChange={(look) => setOptions({ ...options, look })}
      />
      {SWITCHES.map(({ name, icon, titleKey }) => (
        <SwitchRow
          key={name}
          icon={icon}
          title={translateMessage(titleKey)}
          value={options.hasOverlay && options[name]}
          disabled={name !== "hasOverlay" && !options.hasOverlay}
          onChange={(value) => setOptions({ ...options, [name]: value })}
          style={commonStyles.flushRow}
        />
      ))}
    </BottomSheet>
  );
}
