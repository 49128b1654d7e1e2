import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../components/Dialog';
import { LIST_LIMITS } from '../domain/effectiveSettings';
import { useRuntime } from '../hooks/useRuntime';
import { usePremiumGate } from './usePremiumGate';

/** Returns a function that runs `addItem` if the list has room and the tier allows another item. */
export function useListGate(listName: keyof typeof LIST_LIMITS): (addItem: () => void) => void {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const showDialog = useShowDialog();
  const requirePremium = usePremiumGate();

  return useCallback(
    (addItem) => {
      const { freeCount, maxCount } = LIST_LIMITS[listName];
      const itemCount = store.getState().records[listName].length;
      if (itemCount >= maxCount) {
        showDialog({ title: t('listFull.title'), body: t(`listFull.${listName}`, { maxCount }) });
      } else if (itemCount >= freeCount) {
        requirePremium(addItem);
      } else {
        addItem();
      }
    },
    [listName, requirePremium, showDialog, store, t],
  );
}
