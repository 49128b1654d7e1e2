import { getReleasedStyles, STYLES } from '../styles';

test('18 styles are listed before the first monthly one', () => {
  expect(getReleasedStyles('2027-01')).toHaveLength(18);
});

test('a monthly style appears in its month', () => {
  expect(getReleasedStyles('2027-02').at(-1)).toMatchObject({ releaseMonth: '2027-02' });
});

test('six styles are free', () => {
  expect(STYLES.filter((style) => !style.premium)).toHaveLength(6);
});
