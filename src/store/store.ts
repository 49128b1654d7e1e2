import { createStore, type StoreApi } from 'zustand/vanilla';

import { isSameJson } from '../domain/collections';
import type { Clock } from '../domain/deviceState';
import { getEffectiveSettings } from '../domain/effectiveSettings';
import { getTier } from '../domain/entitlement';
import { RECORD_NAMES, type RecordName, type Records } from '../domain/records';
import type { KeyValueStorage } from '../services/storage';
import { loadRecord, saveRecord } from './persistence';
import type { AppState } from './state';

/** The fields to change in an object record, or the whole of a list record. */
type RecordChange<Name extends RecordName> = Records[Name] extends unknown[]
  ? Records[Name]
  : Partial<Records[Name]>;

export interface AppStore extends Pick<
  StoreApi<AppState>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Ignores the fields whose value is unchanged, so that a repeated event notifies nobody. */
  setState(change: Partial<AppState>): void;
  /** Reads the clock, and derives the tier and the effective settings again. */
  refreshClock(): void;
  /** Reads the records that have not been read yet. */
  loadRecords(): Promise<void>;
  /** Changes a record in memory only, as during a slider drag. */
  stageRecord<Name extends RecordName>(name: Name, change: RecordChange<Name>): void;
  /** Drops the staged changes of a record. */
  revertRecord(name: RecordName): void;
  /** Changes a record at once, then stores it. A failure is listed in `unsavedRecords`. */
  updateRecord<Name extends RecordName>(name: Name, change: RecordChange<Name>): Promise<void>;
  /** For a slider: stages each value, and stores the one with `isFinal`. */
  editRecord<Name extends RecordName>(
    name: Name,
    change: RecordChange<Name>,
    isFinal: boolean,
  ): void;
  retryFailedWrites(): Promise<void>;
}

export function createAppStore(
  initialState: AppState,
  storage: KeyValueStorage,
  getClock: () => Clock,
): AppStore {
  const store = createStore<AppState>(() => initialState);
  /** The last loaded or updated value of each record. A record that was never read has no entry. */
  const committedRecords = new Map<RecordName, unknown>();

  function setState(change: Partial<AppState>) {
    const state = store.getState();
    const changedEntries = Object.entries(change).filter(
      ([key, value]) => !isSameJson(state[key as keyof AppState], value),
    );
    if (changedEntries.length > 0) store.setState(Object.fromEntries(changedEntries));
  }

  function setRecords(records: Records) {
    const tier = getTier(records.entitlement, getClock().now);
    const previousTier = store.getState().tier;
    store.setState({
      records,
      tier: isSameJson(tier, previousTier) ? previousTier : tier,
      settings: getEffectiveSettings(records, tier.kind !== 'free'),
    });
  }

  function refreshClock() {
    const clock = getClock();
    const { records, tier } = store.getState();
    if (!isSameJson(getTier(records.entitlement, clock.now), tier)) setRecords(records);
    setState({ clock });
  }

  async function loadRecords() {
    const getUnreadNames = () => RECORD_NAMES.filter((name) => !committedRecords.has(name));
    const results = await Promise.allSettled(
      getUnreadNames().map(async (name) => [name, await loadRecord(storage, name)] as const),
    );
    const entries = results
      .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
      .filter(([name]) => !committedRecords.has(name));
    for (const [name, record] of entries) committedRecords.set(name, record);
    setRecords({ ...store.getState().records, ...Object.fromEntries(entries) });
    setState({ unreadableRecords: getUnreadNames() });
  }

  function stageRecord<Name extends RecordName>(name: Name, change: RecordChange<Name>) {
    const { records } = store.getState();
    const record = Array.isArray(change) ? change : { ...records[name], ...change };
    if (!isSameJson(record, records[name])) setRecords({ ...records, [name]: record });
  }

  function revertRecord(name: RecordName) {
    const { records } = store.getState();
    setRecords({ ...records, [name]: committedRecords.get(name) ?? records[name] });
  }

  async function writeRecord(name: RecordName) {
    const record = store.getState().records[name];
    committedRecords.set(name, record);
    const isSaved = await saveRecord(storage, name, record).then(
      () => true,
      () => false,
    );
    const otherNames = store.getState().unsavedRecords.filter((other) => other !== name);
    setState({ unsavedRecords: isSaved ? otherNames : [...otherNames, name].sort() });
  }

  async function updateRecord<Name extends RecordName>(name: Name, change: RecordChange<Name>) {
    stageRecord(name, change);
    if (!committedRecords.has(name)) return;
    const isChanged = !isSameJson(store.getState().records[name], committedRecords.get(name));
    if (isChanged) await writeRecord(name);
  }

  async function retryFailedWrites() {
    await Promise.all(store.getState().unsavedRecords.map(writeRecord));
  }

  return {
    ...store,
    setState,
    refreshClock,
    loadRecords,
    stageRecord,
    revertRecord,
    updateRecord,
    editRecord: (name, change, isFinal) =>
      void (isFinal ? updateRecord : stageRecord)(name, change),
    retryFailedWrites,
  };
}
