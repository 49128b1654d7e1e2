import type { NavigationProp } from '@react-navigation/native';
import type { TFunction } from 'i18next';

import type { IconSpec } from '../../components/IconSquare';
import { isFlat } from '../../domain/equalizer';
import { BOOST_RANGE } from '../../domain/records';
import type { en } from '../../i18n/en';
import type { StackRoutes } from '../../navigation/routes';
import { selectBoostPct, selectLanguage } from '../../store/selectors';
import type { AppState } from '../../store/state';
import { LANGUAGE_OPTIONS } from '../common/languages';

export interface Tile {
  id: keyof typeof en.home.tiles;
  icon: IconSpec;
  open(navigation: Pick<NavigationProp<StackRoutes>, 'navigate'>, state: AppState): void;
  getSummary(state: AppState, t: TFunction): string;
}

export const TILES: Tile[] = [
  {
    id: 'editor',
    icon: { name: 'options', color: 'blue' },
    open: (navigation, { records }) =>
      navigation.navigate(records.overlayConfig.mode === 'edge' ? 'EdgeEditor' : 'PanelEditor'),
    getSummary: ({ records: { overlayConfig, panelBars } }, t) =>
      overlayConfig.mode === 'edge'
        ? t('home.summary.size', { size: overlayConfig.size })
        : t('home.summary.bars', { count: panelBars.filter((bar) => bar.visible).length }),
  },
  {
    id: 'styles',
    icon: { name: 'color-palette', color: 'purple' },
    open: (navigation) => navigation.navigate('Tabs', { screen: 'Styles' }),
    getSummary: ({ settings }, t) => t(`styles.names.${settings.styleId}`),
  },
  {
    id: 'gestures',
    icon: { name: 'hand-left', color: 'orange' },
    open: (navigation) => navigation.navigate('Gestures'),
    getSummary: ({ settings: { bindings } }, t) =>
      bindings.length > 0
        ? t('home.summary.gestures', { count: bindings.length })
        : t('home.summary.default'),
  },
  {
    id: 'smart',
    icon: { name: 'apps', color: 'green' },
    open: (navigation) => navigation.navigate('Smart'),
    getSummary({ settings: { appRules, hideInGames, hideInVideo } }, t) {
      if (appRules.length > 0) return t('home.summary.rules', { count: appRules.length });
      return t(hideInGames || hideInVideo ? 'home.summary.autoHide' : 'home.summary.none');
    },
  },
  {
    id: 'schedules',
    icon: { name: 'time', color: 'indigo' },
    open: (navigation) => navigation.navigate('Tabs', { screen: 'Schedules' }),
    getSummary({ records, settings, activeScheduleId, hasRuleFailed }, t) {
      if (activeScheduleId) {
        return t(hasRuleFailed ? 'schedules.notApplied' : 'schedules.activeNow');
      }
      if (records.schedules.length === 0) return t('home.summary.none');
      return t('home.summary.schedules', { count: settings.schedules.length });
    },
  },
  {
    id: 'hearing',
    icon: { name: 'ear', color: 'pink' },
    open: (navigation) => navigation.navigate('Hearing'),
    getSummary({ settings: { limitPct, isHearingWarningOn } }, t) {
      if (limitPct !== null) return t('home.summary.limit', { pct: limitPct });
      return t(isHearingWarningOn ? 'home.summary.warning' : 'common.off');
    },
  },
  {
    id: 'sound',
    icon: { name: 'pulse', color: 'red' },
    open: (navigation) => navigation.navigate('Sound'),
    getSummary(state, t) {
      const boostPct = selectBoostPct(state);
      if (boostPct > BOOST_RANGE.min) return t('home.summary.boost', { pct: boostPct });
      const isEqualizerOff = state.isEqualizerRefused || isFlat(state.settings.bands);
      return t(`sound.presets.${isEqualizerOff ? 'flat' : state.records.soundSettings.preset}`);
    },
  },
  {
    id: 'extras',
    icon: { name: 'moon', color: 'teal' },
    open: (navigation) => navigation.navigate('Extras'),
    getSummary({ settings: { dimPct, isProximityOn } }, t) {
      if (dimPct > 0) return t('home.summary.dim', { pct: dimPct });
      return t(isProximityOn ? 'home.summary.proximity' : 'home.summary.widget');
    },
  },
  {
    id: 'settings',
    icon: { name: 'settings', color: 'gray' },
    open: (navigation) => navigation.navigate('Tabs', { screen: 'Settings' }),
    getSummary: (state) =>
      LANGUAGE_OPTIONS.find(({ value }) => value === selectLanguage(state))?.label ?? '',
  },
];
