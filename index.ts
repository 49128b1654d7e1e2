import AsyncStorage from '@react-native-async-storage/async-storage';
import 'expo';

import { createNativeDevice } from './modules/azrar-device';
import { SystemTimePicker } from './src/components/SystemTimePicker';
import { createApp } from './src/createApp';
import { registerApp } from './src/registerApp';
import { unavailableAds } from './src/services/ads';
import { unavailableBilling } from './src/services/billing';

registerApp(
  createApp({
    device: createNativeDevice(),
    billing: unavailableBilling,
    ads: unavailableAds,
    storage: AsyncStorage,
    TimePicker: SystemTimePicker,
  }),
);
