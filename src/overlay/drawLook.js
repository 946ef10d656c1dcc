import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from "@shopify/react-native-skia";
import { computeDesignFrame, computeSourceMatrix } from "./geometry";
import { LOOK_PERIOD_MS } from "./lookShaders";

function createImageShader(source, frame) {
  "worklet";
  // Native makeShaderOptions reads freed memory when its matrix is an array instead of a host matrix.
  const matrix = Skia.Matrix(computeSourceMatrix(source, frame));
  const shader = source.image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    matrix,
  );
  matrix.dispose();
  return shader;
}

/**
 * Fills `frame` (`{ width, height, timeMs }`) with the centre crop of `source.image`, turned clockwise
 * by `source.rotation` degrees, through the shader of `look`. The caller disposes the image.
 */
export function drawLook(canvas, resources, source, look, frame) {
  "worklet";
  const { width, height, scale } = computeDesignFrame(frame);
  const timeSeconds = (frame.timeMs % LOOK_PERIOD_MS) / 1000;
  const imageShader = createImageShader(source, { width, height });
  const lookShader = resources.lookEffects[look]?.makeShaderWithChildren(
    [width, height, timeSeconds],
    [imageShader],
  );

  const paint = resources.paints.look;
  paint.setShader(lookShader ?? imageShader);
  canvas.save();
  canvas.scale(scale, scale);
  canvas.drawRect({ x: 0, y: 0, width, height }, paint);
  canvas.restore();

  // The paint would otherwise retain the image's pixels until the next frame.
  paint.setShader(null);
  lookShader?.dispose();
  imageShader.dispose();
}
