import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../components/Dialog';
import { useRuntime } from '../hooks/useRuntime';

/** Asks before unsaved changes are left behind. Returns the function that closes a saved form. */
export function useFormExit(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { advertising } = useRuntime();
  const showDialog = useShowDialog();
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(hasChanges && !isSaved, ({ data }) =>
    showDialog({
      title: t('common.discardTitle'),
      body: t('common.discardBody'),
      cancelLabel: t('common.keepEditing'),
      confirm: {
        label: t('common.discard'),
        isDestructive: true,
        onPress: () => navigation.dispatch(data.action),
      },
    }),
  );
  useEffect(() => {
    if (!isSaved) return;
    advertising.setInterstitialAllowed(true);
    navigation.goBack();
  }, [advertising, isSaved, navigation]);

  return () => setIsSaved(true);
}
