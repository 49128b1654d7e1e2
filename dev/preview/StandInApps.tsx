import { Image, type ImageSourcePropType } from 'react-native';

import {
  AZRAR_PACKAGE,
  createIconUri,
  INSTALLED_APPS,
  LAUNCHER_PACKAGE,
  NOTES_PACKAGE,
} from '../fakes/installedApps';
import { isFullScreenApp } from '../fakes/systemApi';
import type { FakePhone } from '../native.fake';
import { usePhoneState } from './usePhoneState';

const KEYBOARD_HEIGHT_RATIO = 0.34;
const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', ',.?'];
const NOTE_TEXT =
  'Weekend\n\nBread, lemons, mint tea\nCall about the phone repair\nWater the plants';

const LAUNCHER_ICONS = [
  {
    packageName: AZRAR_PACKAGE,
    label: 'Azrar',
    source: require('../../assets/icon.png') as ImageSourcePropType,
  },
  ...INSTALLED_APPS.map((app) => ({ ...app, source: { uri: createIconUri(app) } })),
];

function Launcher({ phone }: { phone: FakePhone }) {
  return (
    <div className="system layer app launcher">
      <div className="icons">
        {LAUNCHER_ICONS.map(({ packageName, label, source }) => (
          <button key={packageName} onClick={() => void phone.setForegroundApp(packageName)}>
            <Image source={source} style={{ width: 54, height: 54, borderRadius: 14 }} />
            {label}
          </button>
        ))}
      </div>
      <div
        className="card row"
        role="group"
        aria-label="Azrar widget"
        style={{ display: 'flex', width: 'fit-content' }}
      >
        {(['volDown', 'volUp', 'lock'] as const).map((name) => (
          <button key={name} onClick={() => void phone.sendCommand({ name, source: 'widget' })}>
            {{ volDown: '−', volUp: '+', lock: phone.state.service?.lockLabel }[name]}
          </button>
        ))}
      </div>
    </div>
  );
}

function Notes({ phone }: { phone: FakePhone }) {
  const openKeyboard = () =>
    phone.setKeyboardHeight(Math.round(innerHeight * KEYBOARD_HEIGHT_RATIO));
  return (
    <div className="system layer app" dir="ltr">
      <div className="row">
        <h2 style={{ flex: 1 }}>Notes</h2>
        <button onClick={() => void phone.setKeyboardHeight(0)}>Hide keyboard</button>
      </div>
      <textarea
        aria-label="Note"
        spellCheck={false}
        defaultValue={NOTE_TEXT}
        onClick={() => void openKeyboard()}
      />
    </div>
  );
}

export function ForegroundApp({ phone }: { phone: FakePhone }) {
  const packageName = usePhoneState(phone, (state) => state.foregroundPackage);
  if (packageName === AZRAR_PACKAGE) return null;
  if (packageName === LAUNCHER_PACKAGE) return <Launcher phone={phone} />;
  if (packageName === NOTES_PACKAGE) return <Notes phone={phone} />;
  return (
    <div className={`system layer app ${isFullScreenApp(packageName) ? 'fullscreen' : ''}`}>
      <h2>{INSTALLED_APPS.find((app) => app.packageName === packageName)?.label ?? packageName}</h2>
    </div>
  );
}

export function Keyboard({ phone }: { phone: FakePhone }) {
  const height = usePhoneState(phone, (state) => state.keyboardHeight);
  if (height === 0) return null;
  return (
    <div className="layer keyboard" dir="ltr" aria-hidden style={{ height }}>
      {KEY_ROWS.map((row) => (
        <div key={row}>
          {[...row].map((letter) => (
            <span key={letter}>{letter}</span>
          ))}
        </div>
      ))}
    </div>
  );
}
