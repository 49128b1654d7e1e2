import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { flushPromises } from '../../dev/fakes/clock';
import { createEnvironment } from '../../dev/fakes/environment';
import { buildOptions } from '../../test/fixtures';
import { createApp } from '../createApp';
import { unavailableAds } from '../services/ads';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'performance'] });

let app;
afterEach(() => app.dispose());

/** Renders all three roots with React Native's Android components. */
async function renderApp({ TimePicker = () => null } = {}) {
  const { phone, billing, storage } = createEnvironment(
    buildOptions({ records: { overlayConfig: { enabled: true } } }),
  );
  app = createApp({
    device: phone.startProcess(),
    billing,
    storage,
    ads: unavailableAds,
    TimePicker,
  });
  const { main: Main, AzrarControls, AzrarPopover } = app.roots;
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <Main />
      <AzrarControls />
      <AzrarPopover />
    </SafeAreaProvider>,
  );
  await act(flushPromises);
  return phone;
}

function runAccessibilityAction(element, actionName) {
  return act(async () => {
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
    await flushPromises();
  });
}

test('a screen reader can press a key', async () => {
  const phone = await renderApp();
  await runAccessibilityAction(screen.getByRole('button', { name: 'Volume up' }), 'activate');
  expect(phone.getVolume('media').index).toBe(16);
});

test('a screen reader can open the power menu', async () => {
  const phone = await renderApp();
  await runAccessibilityAction(screen.getByRole('button', { name: 'Power' }), 'long');
  expect(phone.state.globalActions).toEqual(['powerMenu']);
});

test('a screen reader can adjust the level bar', async () => {
  const phone = await renderApp();
  await runAccessibilityAction(screen.getByRole('button', { name: 'Volume up' }), 'activate');
  await runAccessibilityAction(screen.getByRole('slider', { name: 'Media' }), 'increment');
  expect(phone.getVolume('media').index).toBe(17);
});

describe('after a crash in a settings screen', () => {
  async function crashScheduleForm() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const phone = await renderApp({
      TimePicker: () => {
        throw new Error('TimePicker failed to render');
      },
    });
    fireEvent.press(screen.getAllByRole('button', { name: 'Schedules' })[0]);
    fireEvent.press(await screen.findByRole('button', { name: 'Add schedule' }));
    fireEvent.press(await screen.findByRole('button', { name: /Start/ }));
    await screen.findByText('Something went wrong');
    return phone;
  }

  afterEach(() => jest.restoreAllMocks());

  test('the buttons still work', async () => {
    const phone = await crashScheduleForm();
    await runAccessibilityAction(screen.getByRole('button', { name: 'Volume up' }), 'activate');
    expect(phone.getVolume('media').index).toBe(16);
  });

  test('Try again returns to Home', async () => {
    await crashScheduleForm();
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByRole('switch', { name: 'Floating buttons' })).toBeChecked();
  });
});
