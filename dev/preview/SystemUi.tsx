import { useState } from 'react';

import type { CommandName } from '../../src/services/device';
import { LAUNCHER_PACKAGE } from '../fakes/installedApps';
import type { PhoneState } from '../fakes/phoneState';
import { isFullScreenApp } from '../fakes/systemApi';
import type { FakePhone } from '../native.fake';
import { usePhoneState } from './usePhoneState';

const PERMISSION_TITLES = {
  overlay: 'Display over other apps',
  accessibility: 'Use Azrar as an accessibility service',
  notifications: 'Send notifications',
  writeSettings: 'Modify system settings',
  exactAlarms: 'Set alarms and reminders',
};
const PAGE_TITLES: Record<NonNullable<PhoneState['systemPage']>, string> = {
  ...PERMISSION_TITLES,
  appInfo: 'App info',
  addWidget: 'Add the widget to the home screen',
  addTile: 'Add the tile to quick settings',
};

function isPermissionPage(page: string): page is keyof typeof PERMISSION_TITLES {
  return page in PERMISSION_TITLES;
}

function SystemPage({ phone }: { phone: FakePhone }) {
  const page = usePhoneState(phone, (state) => state.systemPage);
  if (!page) return null;

  function closePage(isGranted?: boolean) {
    if (page && isPermissionPage(page) && isGranted !== undefined) {
      void phone.setPermission(page, isGranted);
    }
    void phone.setState({ systemPage: null });
  }

  return (
    <div className="system layer scrim" dir="ltr" role="dialog" aria-label="Android settings">
      <div className="card">
        <h2>{PAGE_TITLES[page]}</h2>
        <div className="row">
          {isPermissionPage(page) && <button onClick={() => closePage(true)}>Allow</button>}
          {isPermissionPage(page) && <button onClick={() => closePage(false)}>Don’t allow</button>}
          <button onClick={() => closePage()}>Return</button>
        </div>
      </div>
    </div>
  );
}

function Shade({ phone, onClose }: { phone: FakePhone; onClose(): void }) {
  const service = usePhoneState(phone, (state) => state.service);
  const notifications = usePhoneState(phone, (state) => state.notifications);
  const isAllowed = usePhoneState(phone, (state) => state.permissions.notifications);
  const renderAction = (label: string, name: CommandName) => (
    <button onClick={() => void phone.sendCommand({ name, source: 'notification' })}>
      {label}
    </button>
  );
  return (
    <div className="system layer scrim shade" role="dialog" aria-label="Notification shade">
      <div className="row">
        <button onClick={() => void phone.sendCommand({ name: 'toggleOverlay', source: 'tile' })}>
          {service?.tileLabel}: {service?.tileSubtitle}
        </button>
        <button onClick={onClose}>Close shade</button>
      </div>
      {isAllowed && service?.isRequired && (
        <div className="card">
          <b>{service.notificationTitle}</b>
          {service.notificationBody}
          <div className="row">
            {renderAction(service.volumeDownLabel, 'volDown')}
            {renderAction(service.volumeUpLabel, 'volUp')}
            {renderAction(service.powerLabel, 'power')}
          </div>
        </div>
      )}
      {notifications.map(({ id, title, body, actionLabel, actionCommand }) => (
        <div key={id} className="card">
          <b>{title}</b>
          {body}
          {actionLabel && actionCommand && <div>{renderAction(actionLabel, actionCommand)}</div>}
        </div>
      ))}
    </div>
  );
}

function Toast({ items, prefix = '' }: { items: string[]; prefix?: string }) {
  if (items.length === 0) return null;
  return (
    <div key={items.length} className="toast" role="status">
      {prefix + items.at(-1)}
    </div>
  );
}

function StatusBarContent({ phone }: { phone: FakePhone }) {
  const time = usePhoneState(phone, () =>
    new Date(phone.clock.read().now).toISOString().slice(11, 16),
  );
  return (
    <>
      {time}
      <i className="battery" />
    </>
  );
}

/** The parts of Android that are drawn above the overlay windows. */
export function SystemUi({ phone }: { phone: FakePhone }) {
  const [isShadeOpen, setIsShadeOpen] = useState(false);
  const isScreenOn = usePhoneState(phone, (state) => state.isScreenOn);
  const isFullScreen = usePhoneState(phone, (state) => isFullScreenApp(state.foregroundPackage));

  function openLauncher() {
    setIsShadeOpen(false);
    void phone.setKeyboardHeight(0);
    void phone.setForegroundApp(LAUNCHER_PACKAGE);
  }

  return (
    <>
      <SystemPage phone={phone} />
      {isShadeOpen && <Shade phone={phone} onClose={() => setIsShadeOpen(false)} />}
      {!isScreenOn && (
        <div className="system layer scrim lock">
          <button onClick={() => void phone.setState({ isScreenOn: true })}>
            Unlock the phone
          </button>
        </div>
      )}
      <Toast items={usePhoneState(phone, (state) => state.toasts)} />
      <Toast items={usePhoneState(phone, (state) => state.globalActions)} prefix="Android: " />
      <button
        className="bar status"
        aria-label="Status bar"
        onClick={() => setIsShadeOpen(!isShadeOpen)}
      >
        {!isFullScreen && <StatusBarContent phone={phone} />}
      </button>
      <button className="bar navigation" aria-label="Launcher" onClick={openLauncher} />
    </>
  );
}
