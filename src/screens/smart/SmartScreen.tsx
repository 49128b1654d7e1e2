import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { GroupHeader } from '../../components/ListGroup';
import { ListScreen } from '../../components/Screen';
import { type AppEntry, createAppEntries, filterAppEntries } from '../../domain/appSearch';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useAppState, useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { useListGate } from '../../navigation/useListGate';
import { PermissionBanner } from '../common/PermissionBanner';
import { AppRow } from './AppRow';
import { AutoHideGroup } from './AutoHideGroup';
import { SearchField } from './SearchField';

export function SmartScreen({ navigation }: ScreenProps<'Smart'>) {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const requireRoom = useListGate('appRules');
  const rules = useAppState((state) => state.records.appRules);
  const activeRules = useAppState((state) => state.settings.appRules);
  const loadApps = useCallback(
    () => device.getInstalledApps().catch(() => 'failed' as const),
    [device],
  );
  const { result: apps, reload } = useAsyncResult(loadApps);
  const [query, setQuery] = useState('');

  const entries = useMemo(
    () => (Array.isArray(apps) ? createAppEntries(apps, rules) : []),
    [apps, rules],
  );
  const matches = useMemo(() => filterAppEntries(entries, query), [entries, query]);

  const openRule = useCallback(
    ({ packageName, label, rule }: AppEntry) => {
      const openForm = () => navigation.navigate('AppRule', { packageName, label });
      if (rule) openForm();
      else requireRoom(openForm);
    },
    [navigation, requireRoom],
  );

  function renderEmptyState() {
    if (apps === undefined) return <LoadingState label={t('smart.loading')} />;
    if (apps === 'failed') {
      return (
        <EmptyState
          icon="alert-circle"
          title={t('smart.loadFailedTitle')}
          body={t('smart.loadFailedBody')}
        >
          <Button label={t('common.tryAgain')} onPress={reload} />
        </EmptyState>
      );
    }
    if (entries.length === 0) {
      return <EmptyState icon="apps" title={t('smart.emptyTitle')} body={t('smart.emptyBody')} />;
    }
    const body = t('smart.noMatchBody', { query: query.trim() });
    return <EmptyState icon="search" title={t('smart.noMatchTitle')} body={body} />;
  }

  return (
    <ListScreen
      title={t('smart.title')}
      list={{
        data: matches,
        // Keyed by position, so that a keystroke updates the mounted rows and mounts no new ones.
        keyExtractor: (_entry, index) => String(index),
        // Half a screen of rows on each side of the visible ones: a keystroke renders them all.
        windowSize: 2,
        ListEmptyComponent: renderEmptyState(),
        renderItem: ({ item, index }) => (
          <AppRow
            entry={item}
            isPaused={item.rule !== undefined && !activeRules.includes(item.rule)}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            onPress={openRule}
          />
        ),
      }}
    >
      {/* During a search the field moves to the top, so that the results are above the keyboard. */}
      {query === '' && (
        <>
          <PermissionBanner name="accessibility" text={t('smart.accessibilityMissing')} />
          {activeRules.some((rule) => rule.brightnessPct !== null) && (
            <PermissionBanner name="writeSettings" />
          )}
          <AutoHideGroup />
        </>
      )}
      <View>
        <GroupHeader text={t('smart.apps')} />
        <SearchField query={query} onChange={setQuery} />
      </View>
    </ListScreen>
  );
}
