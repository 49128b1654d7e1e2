import type { StyleId } from '../../../domain/styles';
import type { StyleDefinition } from '../types';
import { createBlossom } from './blossom';
import { createBlueprint } from './blueprint';
import { createClassic } from './classic';
import { createForest } from './forest';
import { createGalaxy } from './galaxy';
import { createGlass } from './glass';
import { createGold } from './gold';
import { createHeart } from './heart';
import { createHighContrast } from './highContrast';
import { createHoneycomb } from './honeycomb';
import { createIos } from './ios';
import { createLantern } from './lantern';
import { createMaterialYou } from './materialYou';
import { createMinimal } from './minimal';
import { createMiui } from './miui';
import { createNeon } from './neon';
import { createOcean } from './ocean';
import { createOneUi } from './oneUi';
import { createPastel } from './pastel';
import { createRetro } from './retro';
import { createRgb } from './rgb';
import { createScene } from './scene';
import { createSunset } from './sunset';
import { createWatermelon } from './watermelon';

export const STYLE_DEFINITIONS: Record<StyleId, StyleDefinition> = {
  classic: createClassic,
  materialYou: createMaterialYou,
  pastel: createPastel,
  minimal: createMinimal,
  highContrast: createHighContrast,
  forest: createForest,
  neon: createNeon,
  scene: createScene,
  glass: createGlass,
  ios: createIos,
  miui: createMiui,
  oneUi: createOneUi,
  rgb: createRgb,
  heart: createHeart,
  gold: createGold,
  retro: createRetro,
  ocean: createOcean,
  sunset: createSunset,
  lantern: createLantern,
  blossom: createBlossom,
  blueprint: createBlueprint,
  honeycomb: createHoneycomb,
  galaxy: createGalaxy,
  watermelon: createWatermelon,
};
