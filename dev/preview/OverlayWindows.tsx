import { type ComponentType, useEffect, useLayoutEffect, useRef } from 'react';

import type { WindowId } from '../../src/services/device';
import type { FakePhone } from '../native.fake';
import type { Session } from './session';
import { usePhoneState } from './usePhoneState';

interface OverlayWindowProps {
  phone: FakePhone;
  windowId: WindowId;
  Root: ComponentType;
}

/** Moves without a React render, as a real window does. */
function OverlayWindow({ phone, windowId, Root }: OverlayWindowProps) {
  const ref = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    function applyFrame() {
      const { frames, overlay, permissions } = phone.state;
      const frame = frames[windowId];
      if (!ref.current || !frame) return;
      const isVisible =
        windowId === 'controls' ? overlay?.isControlsVisible : overlay?.isPopoverVisible;
      Object.assign(ref.current.style, {
        transform: `translate(${Math.round(frame.x)}px, ${Math.round(frame.y)}px)`,
        width: `${frame.width}px`,
        height: `${frame.height}px`,
        visibility: isVisible && permissions.overlay ? 'visible' : 'hidden',
      });
    }
    applyFrame();
    return phone.subscribe(applyFrame);
  }, [phone, windowId]);

  return (
    <div ref={ref} className="window" dir="ltr">
      <Root />
    </div>
  );
}

export function OverlayWindows({ phone, app }: Session) {
  const hasWindows = usePhoneState(phone, (state) => state.overlay !== null);
  const dimPct = usePhoneState(phone, (state) => state.dimPct);

  useEffect(() => {
    function reportOutsideTouch({ target }: PointerEvent) {
      const isOutside = target instanceof Element && !target.closest('.window');
      if (isOutside && phone.state.overlay?.isPopoverVisible) {
        void phone.emitEvent('onOutsideTouch');
      }
    }
    document.addEventListener('pointerdown', reportOutsideTouch, true);
    return () => document.removeEventListener('pointerdown', reportOutsideTouch, true);
  }, [phone]);

  return (
    <>
      <div className="layer dim" style={{ opacity: dimPct / 100 }} />
      {hasWindows && (
        <OverlayWindow phone={phone} windowId="controls" Root={app.roots.AzrarControls} />
      )}
      {hasWindows && (
        <OverlayWindow phone={phone} windowId="popover" Root={app.roots.AzrarPopover} />
      )}
    </>
  );
}
