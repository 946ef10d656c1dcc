import { OPTION_VALUES, setOptions } from "../preview/options";
import { selectSceneFile } from "../preview/sceneFile";
import { useOptions } from "../preview/useOptions";

const SECTION_LABELS = {
  Scene: { scene: "Source", poses: "Poses", dark: "Lights off" },
  Sensors: { magnet: "Magnet nearby", shake: "Shake the phone" },
  Hardware: {
    hasMagnetometer: "Magnetometer",
    hasMotionSensors: "Motion sensors",
    hasTorch: "Torch",
    hasZoom: "Zoom",
    hasFrontCamera: "Front camera",
  },
  Permissions: {
    cameraPermission: "Camera",
    microphonePermission: "Microphone",
    photoLibraryPermission: "Photo library",
  },
  System: { language: "Language", background: "In the background" },
  Faults: {
    camera: "Camera state",
    export: "Export",
    diskFull: "Disk full",
    slowStorage: "Slow storage",
  },
};

function OptionField({ name, label }) {
  const value = useOptions()[name];
  if (typeof value === "boolean") {
    return (
      <label>
        <input
          type="checkbox"
          checked={value}
          onChange={({ target }) => setOptions({ [name]: target.checked })}
        />
        {label}
      </label>
    );
  }
  return (
    <label className="preview-row">
      {label}
      <select
        value={value}
        onChange={({ target }) => setOptions({ [name]: target.value })}
      >
        {OPTION_VALUES[name].map((allowedValue) => (
          <option key={allowedValue}>{allowedValue}</option>
        ))}
      </select>
    </label>
  );
}

function SceneFileField() {
  return (
    <label className="preview-file">
      Use a picture or video…
      <input
        type="file"
        accept="image/*,video/*"
        onChange={({ target }) =>
          target.files[0] && selectSceneFile(target.files[0])
        }
      />
    </label>
  );
}

export default function OptionsPanel() {
  return (
    <aside>
      <h1>Pareido preview</h1>
      <p>The real app and models, on simulated hardware.</p>
      {Object.entries(SECTION_LABELS).map(([title, labels]) => (
        <section key={title}>
          <h2>{title}</h2>
          {Object.entries(labels).map(([name, label]) => (
            <OptionField key={name} name={name} label={label} />
          ))}
          {"scene" in labels && <SceneFileField />}
        </section>
      ))}
    </aside>
  );
}
