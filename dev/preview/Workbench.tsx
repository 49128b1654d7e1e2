import { type ReactNode, useRef, useState } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { AZRAR_PACKAGE, GAME_PACKAGE, NOTES_PACKAGE, VIDEO_PACKAGE } from '../fakes/installedApps';
import type { Simulator } from './simulator';

type Control = [label: string, run: (simulator: Simulator) => unknown];

const PERMISSIONS = [
  'overlay',
  'accessibility',
  'notifications',
  'writeSettings',
  'exactAlarms',
] as const;
const FAULTS = [
  'ignoresVolumeWrites',
  'isDoNotDisturbOn',
  'refusesBoost',
  'refusesEqualizer',
] as const;

function createToggle(
  label: string,
  field: 'isMediaPlaying' | 'isInCall' | 'isNear' | 'isScreenOn',
): Control {
  return [label, (simulator) => simulator.setPhoneState({ [field]: !simulator.getState()[field] })];
}

function pressHardwareKey(simulator: Simulator, distance: number) {
  return simulator.setSystemVolume('media', simulator.getState().volume.media.index + distance);
}

const CONTROL_GROUPS: Record<string, Control[]> = {
  'Open an app': [
    ['Azrar', (simulator) => simulator.setForegroundApp(AZRAR_PACKAGE)],
    ['Notes', (simulator) => simulator.setForegroundApp(NOTES_PACKAGE)],
    ['Game', (simulator) => simulator.setForegroundApp(GAME_PACKAGE)],
    ['Video', (simulator) => simulator.setForegroundApp(VIDEO_PACKAGE)],
  ],
  'Toggle hardware': [
    [
      'Keyboard',
      (simulator) => simulator.setKeyboardHeight(simulator.getState().keyboardHeight ? 0 : 280),
    ],
    [
      'Headphones',
      (simulator) => simulator.setHeadphonesConnected(simulator.getState().outputId === 'speaker'),
    ],
    createToggle('Playback', 'isMediaPlaying'),
    createToggle('Call', 'isInCall'),
    createToggle('Proximity', 'isNear'),
    createToggle('Screen', 'isScreenOn'),
  ],
  'System volume': [
    ['−3', (simulator) => pressHardwareKey(simulator, -3)],
    ['+3', (simulator) => pressHardwareKey(simulator, 3)],
  ],
  'Advance the clock': [
    ['10 min', (simulator) => simulator.advanceTime(10 * MINUTE_MS)],
    ['1 hour', (simulator) => simulator.advanceTime(HOUR_MS)],
    ['1 day', (simulator) => simulator.advanceTime(DAY_MS)],
  ],
  'Toggle a permission': PERMISSIONS.map((name) => [
    name,
    (simulator) => simulator.setPermission(name, !simulator.getState().permissions[name]),
  ]),
  'Toggle a fault': FAULTS.map((name) => [
    name,
    (simulator) => simulator.setFaults({ [name]: !simulator.getState().faults[name] }),
  ]),
  Billing: (['succeed', 'slow', 'offline', 'decline'] as const).map((mode) => [
    mode,
    (simulator) => simulator.setBillingMode(mode),
  ]),
  Process: [
    ['Restart', (simulator) => simulator.restartProcess()],
    ['Reinstall', (simulator) => simulator.resetState()],
  ],
};

function describePhone(simulator: Simulator): string {
  const { now, volume, outputId, permissions, faults } = simulator.getState();
  return [
    new Date(now).toUTCString().slice(0, 22),
    `${outputId} ${volume.media.index}/${volume.media.maxIndex}`,
    ...PERMISSIONS.filter((name) => !permissions[name]).map((name) => `no ${name}`),
    ...FAULTS.filter((name) => faults[name]),
  ].join(' · ');
}

function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <fieldset>
      <legend>{title}</legend>
      <div className="row">{children}</div>
    </fieldset>
  );
}

/** The phone page in a frame, beside the device controls. */
export function Workbench() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [isLandscape, setIsLandscape] = useState(false);
  const [status, setStatus] = useState('The bar at the bottom of the phone opens its launcher.');

  async function runControl(run: Control[1]) {
    const { simulator } = frameRef.current?.contentWindow as typeof window;
    await run(simulator);
    setStatus(describePhone(simulator));
  }

  return (
    <div className="system workbench">
      <div className="bezel">
        <iframe
          ref={frameRef}
          title="Phone"
          src="/?view=phone"
          className={isLandscape ? 'landscape' : ''}
        />
      </div>
      <aside className={`controls ${isOpen ? 'open' : ''}`}>
        <div className="row">
          <h2 style={{ flex: 1 }}>Device controls</h2>
          <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>
        </div>
        <output>{status}</output>
        {Object.entries(CONTROL_GROUPS).map(([title, controls]) => (
          <Group key={title} title={title}>
            {controls.map(([label, run]) => (
              <button key={label} onClick={() => void runControl(run)}>
                {label}
              </button>
            ))}
          </Group>
        ))}
      </aside>
      <button className="handle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Device controls
      </button>
    </div>
  );
}
