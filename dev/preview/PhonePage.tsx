import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { AZRAR_PACKAGE } from '../fakes/installedApps';
import { OverlayWindows } from './OverlayWindows';
import type { Session } from './session';
import { StandInAd } from './StandInAd';
import { ForegroundApp, Keyboard } from './StandInApps';
import { SystemUi } from './SystemUi';
import { usePhoneState } from './usePhoneState';

function Activity({ phone, app }: Session) {
  const isAlive = usePhoneState(phone, (state) => state.isActivityAlive);
  const isInFront = usePhoneState(phone, (state) => state.foregroundPackage === AZRAR_PACKAGE);
  const isRightToLeft = usePhoneState(phone, (state) => state.service?.isRightToLeft ?? false);
  const dir = isRightToLeft ? 'rtl' : 'ltr';

  // react-native-web resolves `start` and `end` from the `dir` prop; modals take the document's.
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { dir, lang: isRightToLeft ? 'ar' : 'en' });
  }, [dir, isRightToLeft]);

  if (!isAlive) return null;
  return (
    <main className="layer" hidden={!isInFront}>
      <View {...{ dir }} style={{ flex: 1 }}>
        <app.roots.main />
      </View>
    </main>
  );
}

export function PhonePage({ sessions }: { sessions: StoreApi<Session> }) {
  const session = useStore(sessions);
  return (
    <div key={session.processId}>
      <Activity {...session} />
      <ForegroundApp phone={session.phone} />
      <StandInAd {...session} />
      <Keyboard phone={session.phone} />
      <OverlayWindows {...session} />
      <SystemUi phone={session.phone} />
    </div>
  );
}
