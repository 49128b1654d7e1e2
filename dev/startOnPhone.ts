import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNativeDevice } from '../modules/azrar-device';
import { SystemTimePicker } from '../src/components/SystemTimePicker';
import { createApp } from '../src/createApp';
import { registerApp } from '../src/registerApp';
import { createFakeAds } from '../test/ads.fake';
import { createFakeBilling } from './billing.fake';
import { FakeBanner } from './fakes/FakeBanner';

const device = createNativeDevice();
const ads = createFakeAds(FakeBanner);
ads.store.setState({ presetOutcome: 'completed' });

registerApp(
  createApp({
    device,
    ads,
    billing: createFakeBilling({ getNow: Date.now, startTimer: device.startTimer }),
    storage: AsyncStorage,
    TimePicker: SystemTimePicker,
  }),
);
