/** Period of the `timeSeconds` uniform. Unix time itself does not fit a 32-bit float. */
export const LOOK_PERIOD_MS = 8000;

// `position` and `frameSize` are in design units, so patterns are the same at every resolution.
// Sample offsets are symmetric about `position`, which keeps the image aligned with the skeleton.
const SHARED_SOURCE = `
uniform shader image;
uniform float2 frameSize;
uniform float timeSeconds;

const float TAU = 6.2831853;
const float PERIOD_SECONDS = ${LOOK_PERIOD_MS / 1000};
const float3 LUMA_WEIGHTS = float3(0.299, 0.587, 0.114);

float sampleLuma(float2 position) {
  return dot(image.eval(position).rgb, LUMA_WEIGHTS);
}

// Squared distance from the centre: 1 at the middle of an edge and 2 at a corner.
float computeRadiusSquared(float2 position) {
  float2 offset = position / frameSize * 2.0 - 1.0;
  return dot(offset, offset);
}
`;

// The "ironbow" palette applied to brightness, softened like a low-resolution sensor.
const THERMAL_SOURCE = `
half4 main(float2 position) {
  float luma = 0.25 * (
    sampleLuma(position + float2(0.55, 0.2)) + sampleLuma(position - float2(0.55, 0.2)) +
    sampleLuma(position + float2(-0.2, 0.55)) + sampleLuma(position - float2(-0.2, 0.55)));
  // The curve spreads the dark tones of an unlit room over more of the six palette segments.
  float level = 6.0 * 1.6 * luma / (1.0 + 0.6 * luma);
  float3 color = mix(float3(0.01, 0.0, 0.09), float3(0.12, 0.02, 0.38), saturate(level));
  color = mix(color, float3(0.53, 0.03, 0.53), saturate(level - 1.0));
  color = mix(color, float3(0.90, 0.22, 0.20), saturate(level - 2.0));
  color = mix(color, float3(0.99, 0.53, 0.03), saturate(level - 3.0));
  color = mix(color, float3(1.0, 0.82, 0.16), saturate(level - 4.0));
  color = mix(color, float3(1.0, 0.99, 0.86), saturate(level - 5.0));
  return half4(color, 1.0);
}
`;

// An image intensifier: gain, a halo around lights, grain, vignette and green phosphor.
const NIGHT_SOURCE = `
const float GRAIN_SIZE = 0.9;
const float GRAIN_RATE_HZ = 24.0;
const float HALO_RADIUS = 7.0;

// Two independent value noises in [0, 1]. Interpolation keeps grain round in a large photo.
float2 computeNoise(float2 point) {
  float2 cell = floor(point);
  float2 weight = point - cell;
  float4 x = fract((cell.x + float4(0, 1, 0, 1)) * 0.1031);
  float4 y = fract((cell.y + float4(0, 0, 1, 1)) * 0.0973);
  float4 product = x * (y + 33.33) + y * (x + 33.33) + x * (x + 33.33);
  float4 first = fract((x + y + 2.0 * product) * (x + product));
  float4 second = fract(first * 17.0);
  float4 rows = mix(float4(first.xz, second.xz), float4(first.yw, second.yw), weight.x);
  return mix(rows.xz, rows.yw, weight.y);
}

half4 main(float2 position) {
  float grainIndex = floor(timeSeconds * GRAIN_RATE_HZ);
  float2 grainOffset = mod(grainIndex * float2(137, 211), 509.0);
  float2 noise = computeNoise(position / GRAIN_SIZE + grainOffset) * 2.0 - 1.0;

  // Two samples at a random offset approximate a wide blur; their variance looks like grain.
  float2 haloOffset = noise * HALO_RADIUS;
  float halo = 0.5 * (sampleLuma(position + haloOffset) + sampleLuma(position - haloOffset));
  float level = 1.0 - exp(-2.1 * sampleLuma(position)) + 0.22 * halo * halo * halo;
  level += 0.015 + noise.x * (0.085 - 0.04 * level);
  level *= 1.0 - 0.82 * smoothstep(0.3, 1.9, computeRadiusSquared(position));

  float3 color = mix(float3(0.0, 0.02, 0.01), float3(0.07, 0.5, 0.14), saturate(level / 0.5));
  color = mix(color, float3(0.42, 0.9, 0.44), saturate((level - 0.5) / 0.28));
  color = mix(color, float3(0.84, 1.0, 0.8), saturate((level - 0.78) / 0.24));
  return half4(color, 1.0);
}
`;

// A security monitor: colour fringes, horizontal glow, scanlines and a slowly rolling bar.
const CRT_SOURCE = `
const float SCANLINE_PITCH = 3.0;
const float2 FRINGE_OFFSET = float2(1.0, 0.0);
const float2 GLOW_OFFSET = float2(2.6, 0.0);

half4 main(float2 position) {
  float3 center = image.eval(position).rgb;
  float luma = dot(center, LUMA_WEIGHTS);
  float3 beams = float3(
    sampleLuma(position + FRINGE_OFFSET), luma, sampleLuma(position - FRINGE_OFFSET));
  float glow = 0.25 * (
    beams.r + beams.b + sampleLuma(position + GLOW_OFFSET) + sampleLuma(position - GLOW_OFFSET));
  float3 color = saturate(beams + 0.35 * (center - luma));
  color = 1.6 * color / (1.0 + 0.6 * color) * float3(0.88, 0.98, 1.08) + float3(0.01, 0.02, 0.04);

  // A brighter beam is wider, so it fills more of the gap between scanlines.
  float gap = 0.5 + 0.5 * sin(position.y * TAU / SCANLINE_PITCH);
  color *= 1.06 - gap * (0.56 - 0.26 * glow);
  color += glow * glow * float3(0.13, 0.17, 0.22);

  float barPhase = fract(position.y / frameSize.y - timeSeconds / PERIOD_SECONDS);
  color *= 1.1 - 0.1 * smoothstep(0.0, 0.12, abs(barPhase - 0.5));
  color *= 1.0 - 0.7 * smoothstep(0.45, 2.0, computeRadiusSquared(position));
  return half4(saturate(color), 1.0);
}
`;

/** SkSL for each look except `normal`, which draws the image unchanged. */
export const LOOK_SHADER_SOURCES = {
  thermal: SHARED_SOURCE + THERMAL_SOURCE,
  night: SHARED_SOURCE + NIGHT_SOURCE,
  crt: SHARED_SOURCE + CRT_SOURCE,
};
