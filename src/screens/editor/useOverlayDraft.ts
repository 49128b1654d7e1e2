import { useCallback, useState } from 'react';

import { DEFAULT_RECORDS, type OverlayConfig } from '../../domain/records';
import { useAppState, useRuntime } from '../../hooks/useRuntime';

/** Holds only the edited fields, so that Save never undoes a drag made in the meantime. */
export function useOverlayDraft() {
  const { store } = useRuntime();
  const storedConfig = useAppState((state) => state.records.overlayConfig);
  const [changes, setChanges] = useState<Partial<OverlayConfig>>({});
  const changedFields = Object.keys(changes) as (keyof OverlayConfig)[];

  return {
    config: { ...storedConfig, ...changes },
    hasChanges: changedFields.some((field) => changes[field] !== storedConfig[field]),
    editConfig: useCallback(
      (change: Partial<OverlayConfig>) => setChanges((previous) => ({ ...previous, ...change })),
      [],
    ),
    resetConfig() {
      const { enabled, mode, styleId, ...appearanceAndPosition } = DEFAULT_RECORDS.overlayConfig;
      setChanges(appearanceAndPosition);
    },
    saveConfig() {
      void store.updateRecord('overlayConfig', changes.tucked ? { ...changes, posX: 0 } : changes);
    },
  };
}
