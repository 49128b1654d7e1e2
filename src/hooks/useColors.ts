import { createContext, useContext } from 'react';

import { type Colors, PALETTES } from '../theme/colors';

export const ColorsProvider = createContext<Colors>(PALETTES.light);

export function useColors(): Colors {
  return useContext(ColorsProvider);
}
