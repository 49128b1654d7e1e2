import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { LinkRow, SwitchRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { HEARING_RANGES, type HearingSettings } from '../../domain/records';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { usePremiumGate } from '../../navigation/usePremiumGate';
import { selectIsPremium } from '../../store/selectors';
import { PercentSliderRow } from '../common/PercentSliderRow';
import { LimitScale } from './LimitScale';
import { CreatePinForm, EnterPinForm } from './PinForms';

interface PinRequest {
  form: 'enter' | 'create';
  onSuccess?(): void;
}

/** An unlock lasts until the screen is left or the Activity pauses. */
function useUnlock() {
  const { store } = useRuntime();
  const [isUnlocked, setIsUnlocked] = useState(false);
  useEffect(
    () => store.subscribe(({ screen }) => screen.isActivityResumed || setIsUnlocked(false)),
    [store],
  );
  return [isUnlocked, setIsUnlocked] as const;
}

export function ChildLimitGroup() {
  const { t } = useTranslation();
  const { store, advertising } = useRuntime();
  const requirePremium = usePremiumGate();
  const isPremium = useAppState(selectIsPremium);
  const { childLimitOn, maxVolumePct, pinHash } = useAppState(
    (state) => state.records.hearingSettings,
  );
  const [isUnlocked, setIsUnlocked] = useUnlock();
  const [request, setRequest] = useState<PinRequest>({ form: 'enter' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isProtected = childLimitOn && !isUnlocked;
  const saveSettings = (change: Partial<HearingSettings>) =>
    void store.updateRecord('hearingSettings', change);

  function openSheet(nextRequest: PinRequest) {
    advertising.setInterstitialAllowed(false);
    setRequest(nextRequest);
    setIsSheetVisible(true);
  }

  /** If the stored hash was damaged, the limit stays on and a new PIN is created in its place. */
  function requirePin(onSuccess?: () => void) {
    if (isUnlocked) onSuccess?.();
    else openSheet({ form: pinHash === null ? 'create' : 'enter', onSuccess });
  }

  function setLimitOn(isOn: boolean) {
    const turnOn = () => saveSettings({ childLimitOn: true });
    if (isOn) requirePremium(() => openSheet({ form: 'create', onSuccess: turnOn }));
    else requirePin(() => saveSettings({ childLimitOn: false, pinHash: null }));
  }

  function finishVerification() {
    setIsSheetVisible(false);
    setIsUnlocked(true);
    request.onSuccess?.();
  }

  function finishCreation(newPinHash: string) {
    saveSettings({ pinHash: newPinHash });
    setIsSheetVisible(false);
    setIsUnlocked(false);
    request.onSuccess?.();
  }

  return (
    <View>
      <ListGroup header={t('hearing.childLimit')} footer={t('hearing.limitFooter')}>
        <SwitchRow
          icon={{ name: 'shield-checkmark', color: 'green' }}
          title={t('hearing.childLimit')}
          isLocked={!isPremium && !childLimitOn}
          isOn={childLimitOn}
          onChange={setLimitOn}
        />
        <View>
          <LimitScale limitPct={maxVolumePct} isOn={childLimitOn} />
          <PercentSliderRow
            label={t('hearing.maxVolume')}
            value={maxVolumePct}
            range={HEARING_RANGES.maxVolumePct}
            step={5}
            isDisabled={isProtected}
            onChange={(value, isFinal) =>
              store.editRecord('hearingSettings', { maxVolumePct: value }, isFinal)
            }
          />
        </View>
        {isProtected && (
          <LinkRow
            icon={{ name: 'lock-open', color: 'blue' }}
            title={t('hearing.changeLimit')}
            onPress={() => requirePin()}
          />
        )}
        {childLimitOn && (
          <LinkRow
            icon={{ name: 'keypad', color: 'gray' }}
            title={t('hearing.changePin')}
            onPress={() => requirePin(() => openSheet({ form: 'create' }))}
          />
        )}
      </ListGroup>
      <Sheet
        title={t(`pin.${request.form}`)}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {request.form === 'enter' ? (
          <EnterPinForm onVerified={finishVerification} />
        ) : (
          <CreatePinForm onCreated={finishCreation} />
        )}
      </Sheet>
    </View>
  );
}
