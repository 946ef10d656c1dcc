const colors = {
  background: "#020617",
  card: "#0F172A",
  control: "#1E293B",
  controlStrong: "#334155",
  controlOverCamera: "rgba(30, 41, 59, 0.85)",
  track: "#475569",

  text: "#F8FAFC",
  textSoft: "#CBD5E1",
  textSecondary: "#94A3B8",

  primary: "#2563EB",
  primaryPressed: "#1D4ED8",
  primaryOnDark: "#60A5FA",
  primaryHalo: "rgba(37, 99, 235, 0.07)",
  primaryHighlight: "rgba(37, 99, 235, 0.16)",

  lock: "#4ADE80",
  lockBand: "rgba(74, 222, 128, 0.16)",
  skeleton: "#7DD3FC",
  emf: "#FBBF24",
  word: "#C4B5FD",
  record: "#EF4444",
  destructive: "#DC2626",
  destructiveText: "#F87171",

  panel: "rgba(2, 6, 23, 0.7)",
  scrim: "rgba(2, 6, 23, 0.92)",
  scrimClear: "rgba(2, 6, 23, 0)",
  backdrop: "rgba(0, 0, 0, 0.6)",

  white: "#FFFFFF",
  black: "#000000",
};

/** Top-to-bottom gradient stops that tint the native preview while no shaded frame exists. */
export const LOOK_TINTS = {
  thermal: [
    "rgba(251, 146, 60, 0.45)",
    "rgba(190, 24, 93, 0.5)",
    "rgba(59, 7, 100, 0.65)",
  ],
  night: [
    "rgba(2, 44, 14, 0.7)",
    "rgba(22, 163, 74, 0.5)",
    "rgba(2, 44, 14, 0.7)",
  ],
  crt: [
    "rgba(2, 6, 23, 0.6)",
    "rgba(186, 230, 253, 0.22)",
    "rgba(2, 6, 23, 0.6)",
  ],
};

export default colors;
