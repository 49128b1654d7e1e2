export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
export const RADII = { icon: 7, group: 12, sheet: 16, card: 20, pill: 999 };
export const GROUP_GAP = 20;
export const MIN_TOUCH_SIZE = 48;
export const THUMB_SHADOW = '0px 2px 6px rgba(0,0,0,0.22), 0px 0px 1px rgba(0,0,0,0.3)';

/** The threshold ends a spring once its motion is below a pixel, so that rendering can pause. */
const SPRING_BASE = { mass: 1, energyThreshold: 1e-6 };

export const SPRINGS = {
  control: { ...SPRING_BASE, damping: 20, stiffness: 300 },
  sheet: { ...SPRING_BASE, damping: 25, stiffness: 300 },
  dock: { ...SPRING_BASE, damping: 18, stiffness: 220 },
};
