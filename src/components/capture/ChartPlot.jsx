import Svg, { Circle, Path, Rect } from "react-native-svg";
import colors from "@/constants/colors";
import { buildChartPaths } from "@/sessionLog/buildChartPaths";

const LINE = { fill: "none", strokeWidth: 1.5, strokeLinejoin: "round" };
const MIN_BAND_WIDTH = 2;

export default function ChartPlot({ summary, durationMs, width, height }) {
  const paths = buildChartPaths(summary.samples, { durationMs, width, height });
  const pixelsPerMs = width / durationMs;
  return (
    <Svg width={width} height={height}>
      {summary.lockBands.map(({ startT, endT }) => (
        <Rect
          key={startT}
          x={startT * pixelsPerMs}
          width={Math.max(MIN_BAND_WIDTH, (endT - startT) * pixelsPerMs)}
          height={height}
          fill={colors.lockBand}
        />
      ))}
      <Path
        {...LINE}
        d={paths.threshold}
        stroke={colors.track}
        strokeDasharray="3 3"
      />
      <Path {...LINE} d={paths.emf} stroke={colors.emf} />
      <Path {...LINE} d={paths.form} stroke={colors.lock} />
      {summary.wordTimes.map((t) => (
        <Circle key={t} cx={t * pixelsPerMs} cy={7} r={3} fill={colors.word} />
      ))}
      {summary.markTimes.map((t) => (
        <Path
          key={t}
          d={`M${t * pixelsPerMs} 16V3l8 3.5l-8 3.5`}
          fill={colors.primaryOnDark}
          stroke={colors.primaryOnDark}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
