import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { HeaderButton } from '../../components/HeaderButton';
import { ListGroup } from '../../components/ListGroup';
import { LockedArea } from '../../components/LockedArea';
import { Screen } from '../../components/Screen';
import { PRESET_BANDS } from '../../domain/equalizer';
import { BOOST_RANGE, DEFAULT_RECORDS, PRESET_IDS, type SoundSettings } from '../../domain/records';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { selectBoostPct, selectIsPremium } from '../../store/selectors';
import { GROUP_GAP, SPACING } from '../../theme/metrics';
import { PercentSliderRow } from '../common/PercentSliderRow';
import { PremiumBanner } from '../common/PremiumBanner';
import { Equalizer } from './Equalizer';

function BoostGroup() {
  const { t } = useTranslation();
  const { soundEffects } = useRuntime();
  const boostPct = useAppState(selectBoostPct);
  const isDisabled = useAppState(
    (state) => !selectIsPremium(state) || state.isBoostRefused || state.settings.limitPct !== null,
  );
  return (
    <ListGroup footer={t('sound.boostFooter')}>
      <PercentSliderRow
        label={t('sound.boost')}
        value={boostPct}
        range={BOOST_RANGE}
        step={5}
        isDisabled={isDisabled}
        onChange={(value, isFinal) => soundEffects.editSound({ boostPct: value }, isFinal)}
      />
    </ListGroup>
  );
}

function EqualizerGroup() {
  const { t } = useTranslation();
  const { soundEffects } = useRuntime();
  const isDisabled = useAppState((state) => !selectIsPremium(state) || state.isEqualizerRefused);
  const isLimited = useAppState((state) => state.settings.limitPct !== null);
  const stored = useAppState((state) => state.records.soundSettings);
  const bands = useAppState(({ settings }) => (isDisabled ? PRESET_BANDS.flat : settings.bands));
  const preset = isDisabled ? 'flat' : stored.preset;

  function changeBand(bandIndex: number, gainDb: number, isFinal: boolean) {
    const allowedGainDb = isLimited ? Math.min(gainDb, 0) : gainDb;
    const nextBands = stored.bands.map((other, index) =>
      index === bandIndex ? allowedGainDb : other,
    );
    soundEffects.editSound({ bands: nextBands, preset: 'custom' }, isFinal);
  }

  const renderChip = (id: SoundSettings['preset'], presetBands: number[]) => (
    <Chip
      key={id}
      label={t(`sound.presets.${id}`)}
      isSelected={id === preset}
      isDisabled={isDisabled}
      onPress={() => soundEffects.editSound({ bands: presetBands, preset: id }, true)}
    />
  );

  return (
    <ListGroup header={t('sound.equalizer')} footer={t('sound.equalizerFooter')}>
      <Equalizer bands={bands} isDisabled={isDisabled} onChange={changeBand} />
      <View role="radiogroup" aria-label={t('sound.preset')} style={styles.presets}>
        {PRESET_IDS.map((id) => renderChip(id, PRESET_BANDS[id]))}
        {renderChip('custom', stored.bands)}
      </View>
    </ListGroup>
  );
}

export function SoundScreen({ navigation }: ScreenProps<'Sound'>) {
  const { t } = useTranslation();
  const { soundEffects } = useRuntime();
  const { isPremium, isLimited, isBoostRefused, isEqualizerRefused } = useAppState((state) => ({
    isPremium: selectIsPremium(state),
    isLimited: state.settings.limitPct !== null,
    isBoostRefused: state.isBoostRefused,
    isEqualizerRefused: state.isEqualizerRefused,
  }));
  const retryAction = { label: t('common.tryAgain'), onPress: soundEffects.reapplyEffects };
  const resetSound = () => soundEffects.editSound(DEFAULT_RECORDS.soundSettings, true);
  return (
    <Screen
      title={t('sound.title')}
      action={isPremium && <HeaderButton label={t('common.reset')} onPress={resetSound} />}
    >
      <PremiumBanner text={t('sound.locked')} />
      {isPremium && isLimited && (
        <Banner text={t('sound.limited')} tone="accent" icon="shield-checkmark" />
      )}
      {isBoostRefused && <Banner text={t('sound.boostRefused')} action={retryAction} />}
      {isEqualizerRefused && <Banner text={t('sound.equalizerRefused')} action={retryAction} />}
      <LockedArea
        name={t('sound.title')}
        isLocked={!isPremium}
        onPress={() => navigation.navigate('Paywall')}
      >
        <View style={styles.groups}>
          <BoostGroup />
          <EqualizerGroup />
        </View>
      </LockedArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: GROUP_GAP },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    padding: SPACING.sm,
  },
});
