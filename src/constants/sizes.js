const sizes = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,

  radiusSm: 8,
  radiusMd: 12,
  radiusLg: 16,
  radiusXl: 24,
  radiusFull: 999,

  buttonHeight: 48,
  touchTarget: 44,
  icon: 22,
};

export const ANIMATION_DURATION_MS = 200;

export default sizes;
