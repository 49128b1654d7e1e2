import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { selectIsPremium } from '../store/selectors';

/**
 * Returns a function that runs `action` for a premium user. For a free user it opens the Paywall,
 * and runs `action` on the return to this screen if the user has unlocked premium.
 */
export function usePremiumGate(): (action?: () => void) => void {
  const navigation = useNavigation();
  const { store } = useRuntime();
  const pendingAction = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      if (selectIsPremium(store.getState())) action?.();
    }, [store]),
  );

  return useCallback(
    (action) => {
      if (selectIsPremium(store.getState())) return action?.();
      pendingAction.current = action;
      navigation.navigate('Paywall');
    },
    [navigation, store],
  );
}
