import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Runtime } from '../runtime/runtime';
import { selectLanguage } from '../store/selectors';
import type { AppState } from '../store/state';

export const RuntimeProvider = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeProvider);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeProvider');
  return runtime;
}

/** Renders again when the selected value changes by shallow comparison. */
export function useAppState<Value>(select: (state: AppState) => Value): Value {
  return useStore(useRuntime().store, useShallow(select));
}

export function useIsRightToLeft(): boolean {
  return useAppState(selectLanguage) === 'ar';
}

export function useLayoutDirection(): 'ltr' | 'rtl' {
  return useIsRightToLeft() ? 'rtl' : 'ltr';
}
