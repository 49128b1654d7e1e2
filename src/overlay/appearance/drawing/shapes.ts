import { BOX_SIZE } from '../constants';
import { createRectPath, getInsetRect } from './paths';

export function createRoundedShape(roundness: number, inset: number): string {
  return createRectPath(getInsetRect(BOX_SIZE, BOX_SIZE, inset), roundness - inset);
}
