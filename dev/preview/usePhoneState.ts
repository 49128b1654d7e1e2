import { useSyncExternalStore } from 'react';

import type { PhoneState } from '../fakes/phoneState';
import type { FakePhone } from '../native.fake';

/** `select` must return a primitive or a value of the state itself. */
export function usePhoneState<Value>(
  phone: FakePhone,
  select: (state: PhoneState) => Value,
): Value {
  return useSyncExternalStore(phone.subscribe, () => select(phone.state));
}
