import { useState } from "react";
import colors from "@/constants/colors";
import { useOptions } from "../preview/useOptions";
import OptionsPanel from "./OptionsPanel";
import "./panel.css";

const COLOR_VARIABLES = Object.fromEntries(
  Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
);

/** An iframe gives the app a phone-sized window, which useWindowDimensions depends on. */
export default function PhoneFrame() {
  const [appUrl] = useState(window.location.href);
  const { language } = useOptions();
  return (
    <main className="preview-page" style={COLOR_VARIABLES}>
      {/* The key restarts the app when the system language changes, as iOS does. */}
      <iframe key={language} title="Pareido" src={appUrl} />
      <OptionsPanel />
    </main>
  );
}
