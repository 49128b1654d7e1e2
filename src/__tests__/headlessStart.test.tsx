import { act, render, screen } from '@testing-library/react-native';

import { flushPromises } from '../../dev/fakes/clock';
import { createEnvironment } from '../../dev/fakes/environment';
import { buildOptions } from '../../test/fixtures';
import { createApp } from '../createApp';
import { unavailableAds } from '../services/ads';

// Every screen imports this package.
jest.mock('@react-navigation/native', () => {
  throw new Error('@react-navigation/native was evaluated without an Activity');
});

test('a start with no Activity draws the keys and evaluates no navigation module', async () => {
  const { phone, billing, storage } = createEnvironment(
    buildOptions({ records: { overlayConfig: { enabled: true } } }),
  );
  const { roots, dispose } = createApp({
    device: phone.startProcess(),
    billing,
    storage,
    ads: unavailableAds,
    TimePicker: () => null,
  });

  render(<roots.AzrarControls />);
  await act(flushPromises);

  expect(screen.getAllByRole('button')).toHaveLength(3);
  dispose();
});
