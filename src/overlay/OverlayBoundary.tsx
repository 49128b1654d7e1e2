import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { SECOND_MS } from '../domain/time';
import { useRuntime } from '../hooks/useRuntime';

function RemountAfterDelay({ resetErrorBoundary }: FallbackProps) {
  const { device } = useRuntime();
  useEffect(
    () =>
      device.startTimer(SECOND_MS, () => {
        device.requestRendering(SECOND_MS);
        resetErrorBoundary();
      }),
    [device, resetErrorBoundary],
  );
  return null;
}

/** An uncaught render error would end the JS instance. This mounts the window again instead. */
export function OverlayBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={RemountAfterDelay}>{children}</ErrorBoundary>;
}
