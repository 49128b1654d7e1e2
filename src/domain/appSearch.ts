import type { InstalledApp } from './deviceState';
import type { AppRule } from './records';
import { normalizeSearchText } from './text';

export interface AppEntry extends InstalledApp {
  searchText: string;
  rule: AppRule | undefined;
  isInstalled: boolean;
}

/** Lists apps with a rule first, uninstalled ones included; each part is in alphabetical order. */
export function createAppEntries(installedApps: InstalledApp[], rules: AppRule[]): AppEntry[] {
  const rulesByPackage = new Map(rules.map((rule) => [rule.packageName, rule]));
  const installedPackages = new Set(installedApps.map((app) => app.packageName));
  const uninstalledApps = rules.filter((rule) => !installedPackages.has(rule.packageName));
  return [...installedApps, ...uninstalledApps]
    .map(({ packageName, label }) => ({
      packageName,
      label: label || packageName,
      searchText: normalizeSearchText(label || packageName),
      rule: rulesByPackage.get(packageName),
      isInstalled: installedPackages.has(packageName),
    }))
    .sort(
      (first, second) =>
        Number(!first.rule) - Number(!second.rule) ||
        (first.searchText < second.searchText ? -1 : 1),
    );
}

export function filterAppEntries(entries: AppEntry[], query: string): AppEntry[] {
  const searchText = normalizeSearchText(query);
  return entries.filter((entry) => entry.searchText.includes(searchText));
}

export function isEmptyRule({ hide, volumePct, brightnessPct }: AppRule): boolean {
  return !hide && volumePct === null && brightnessPct === null;
}
