/** The catalog key of each weekday, with the number that schedules store. */
export const WEEKDAY_OPTIONS = (['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const).map(
  (key, day) => ({ key, day }),
);
