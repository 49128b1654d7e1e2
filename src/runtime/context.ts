import type { i18n as I18n } from 'i18next';
import { shallow } from 'zustand/vanilla/shallow';

import type { Device, Unsubscribe } from '../services/device';
import type { AppState } from '../store/state';
import type { AppStore } from '../store/store';
import { createTimer, type Timer } from './timer';

/** What every controller uses. Subscriptions and timers made through it end with `dispose`. */
export interface RuntimeContext {
  device: Device;
  store: AppStore;
  i18n: I18n;
  addCleanup(...cleanups: Unsubscribe[]): void;
  createTimer(): Timer;
  /** Calls `listener` now, and whenever the selected value changes by shallow comparison. */
  watch<Value>(select: (state: AppState) => Value, listener: (value: Value) => void): void;
  dispose(): void;
}

export function createContext(device: Device, store: AppStore, i18n: I18n): RuntimeContext {
  const cleanups: Unsubscribe[] = [];
  return {
    device,
    store,
    i18n,
    addCleanup(...newCleanups) {
      cleanups.push(...newCleanups);
    },
    createTimer() {
      const timer = createTimer(device);
      cleanups.push(timer.cancel);
      return timer;
    },
    watch(select, listener) {
      let value = select(store.getState());
      const unsubscribe = store.subscribe(() => {
        // A listener can change the store, so the state passed to a subscriber can be outdated.
        const nextValue = select(store.getState());
        if (shallow(nextValue, value)) return;
        value = nextValue;
        listener(value);
      });
      cleanups.push(unsubscribe);
      listener(value);
    },
    dispose() {
      for (const cleanup of cleanups.splice(0)) cleanup();
    },
  };
}
