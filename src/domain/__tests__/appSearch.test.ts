import { buildAppRule } from '../../../test/fixtures';
import { createAppEntries, filterAppEntries } from '../appSearch';

const buildApps = (...labels) => labels.map((label) => ({ label, packageName: label }));
const getLabels = (entries) => entries.map(({ label }) => label);

test.each([
  ['case', 'NOTES', 'Notes'],
  ['stray spaces', '  cafe   finder ', 'Cafe Finder'],
  ['accents', 'cafe', 'Café'],
  ['hamza', 'اخبار', 'الأخبار'],
  ['teh marbuta', 'مكتبه', 'مكتبة'],
  ['alef maksura', 'موسيقي', 'موسيقى'],
  ['vowel marks and tatweel', 'قران', 'قُــرْآن'],
  ['Arabic-Indic digits', '٢٠٤٨', '2048'],
])('search ignores %s', (_, query, label) => {
  const entries = createAppEntries(buildApps(label, 'Zoo'), []);
  expect(getLabels(filterAppEntries(entries, query))).toEqual([label]);
});

test('search treats pattern characters as text', () => {
  expect(filterAppEntries(createAppEntries(buildApps('Notes'), []), '.*')).toEqual([]);
});

test('apps with a rule come first', () => {
  const entries = createAppEntries(buildApps('b', 'Zoo', 'A'), [
    buildAppRule({ packageName: 'Zoo' }),
  ]);
  expect(getLabels(entries)).toEqual(['Zoo', 'A', 'b']);
});

test('the rule of an uninstalled app is listed', () => {
  expect(createAppEntries([], [buildAppRule()])).toMatchObject([
    { label: 'Notes', isInstalled: false },
  ]);
});
