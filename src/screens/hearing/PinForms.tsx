import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { hashPin, MAX_PIN_ATTEMPTS } from '../../domain/pin';
import { SECOND_MS } from '../../domain/time';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import { useTicker } from '../../hooks/useTicker';
import { formatCountdown } from '../../i18n/format';
import { SPACING } from '../../theme/metrics';
import { PinPad } from './PinPad';

function Prompt({ isError, children }: { isError: boolean; children: ReactNode }) {
  return (
    <AppText
      accessibilityLiveRegion="polite"
      variant="subhead"
      color={isError ? 'destructiveText' : 'secondaryText'}
      isCentered
    >
      {children}
    </AppText>
  );
}

function LockoutCountdown({ endUptimeMs }: { endUptimeMs: number }) {
  const { t } = useTranslation();
  const { uptimeMs } = useTicker(SECOND_MS);
  return (
    <AppText role="timer" variant="subhead" color="destructiveText" isCentered>
      {t('pin.lockedOut', { time: formatCountdown(endUptimeMs - uptimeMs) })}
    </AppText>
  );
}

export function CreatePinForm({ onCreated }: { onCreated(pinHash: string): void }) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [errorCount, setErrorCount] = useState(0);
  const hasMismatch = firstPin === null && errorCount > 0;
  const instruction = t(firstPin === null ? 'pin.createBody' : 'pin.confirmBody');

  function submitPin(pin: string) {
    if (pin === firstPin) return onCreated(hashPin(pin, randomUUID()));
    if (firstPin !== null) setErrorCount(errorCount + 1);
    setFirstPin(firstPin === null ? pin : null);
  }

  return (
    <View style={styles.form}>
      <Prompt isError={hasMismatch}>{hasMismatch ? t('pin.mismatch') : instruction}</Prompt>
      <PinPad errorCount={errorCount} onComplete={submitPin} />
    </View>
  );
}

export function EnterPinForm({ onVerified }: { onVerified(): void }) {
  const { t } = useTranslation();
  const { pinLock, device } = useRuntime();
  const failedCount = useAppState((state) => state.records.hearingSettings.failedPinCount);
  const lockoutEndUptimeMs = useAppState((state) => state.lockoutEndUptimeMs);
  const [errorCount, setErrorCount] = useState(0);
  const [isRecoveryShown, setIsRecoveryShown] = useState(false);

  if (isRecoveryShown) {
    return (
      <View style={styles.form}>
        <AppText>{t('pin.forgotBody')}</AppText>
        <Button label={t('common.openAppInfo')} onPress={device.openAppInfo} />
        <Button
          label={t('common.back')}
          variant="plain"
          onPress={() => setIsRecoveryShown(false)}
        />
      </View>
    );
  }
  return (
    <View style={styles.form}>
      {lockoutEndUptimeMs === null ? (
        <Prompt isError={failedCount > 0}>
          {failedCount > 0
            ? t('pin.wrong', { count: MAX_PIN_ATTEMPTS - failedCount })
            : t('pin.enterBody')}
        </Prompt>
      ) : (
        <LockoutCountdown endUptimeMs={lockoutEndUptimeMs} />
      )}
      <PinPad
        errorCount={errorCount}
        isDisabled={lockoutEndUptimeMs !== null}
        onComplete={(pin) =>
          pinLock.verifyPin(pin) ? onVerified() : setErrorCount(errorCount + 1)
        }
      />
      <Button label={t('pin.forgot')} variant="plain" onPress={() => setIsRecoveryShown(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { padding: SPACING.md, gap: SPACING.md },
});
