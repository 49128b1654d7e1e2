export { BarFace } from './components/BarFace';
export { BubbleFace } from './components/BubbleFace';
export { KeyFace } from './components/KeyFace';
export { StyleBackdrop } from './components/StyleBackdrop';
export { SurfaceFace } from './components/SurfaceFace';
export { getAppearance } from './getAppearance';
export type { Appearance } from './types';
