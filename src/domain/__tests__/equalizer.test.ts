import { mapToDeviceBands } from '../equalizer';

const buildLayout = (centerFrequenciesHz, maxGainDb = 15) => ({
  centerFrequenciesHz,
  minGainDb: -maxGainDb,
  maxGainDb,
});

test('a device band between two bands is interpolated over log frequency', () => {
  const [gainDb] = mapToDeviceBands([10, 0, 0, 0, 0], buildLayout([Math.sqrt(60 * 230)]));
  expect(gainDb).toBeCloseTo(5);
});

test('a device band beyond the ends takes the end value', () => {
  expect(mapToDeviceBands([4, 0, 0, 0, -6], buildLayout([31, 16000]))).toEqual([4, -6]);
});

test("a gain is limited to the device's range", () => {
  expect(mapToDeviceBands([15, 0, 0, 0, 0], buildLayout([60], 10))).toEqual([10]);
});
