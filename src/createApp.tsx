import { type ComponentType, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { TimePicker } from './components/TimePicker';
import { RuntimeProvider } from './hooks/useRuntime';
import { ControlsWindow } from './overlay/ControlsWindow';
import { OverlayBoundary } from './overlay/OverlayBoundary';
import { PopoverWindow } from './overlay/PopoverWindow';
import { type Runtime, type RuntimeDependencies, startRuntime } from './runtime/runtime';
import { playHaptic } from './services/haptics';

export interface AppDependencies extends Omit<RuntimeDependencies, 'playPulse'> {
  TimePicker: TimePicker;
}

export interface App {
  /** The keys are the names under which Android asks for the roots. */
  roots: Record<'main' | 'AzrarControls' | 'AzrarPopover', ComponentType>;
  dispose(): void;
}

/** Evaluates the screens at its first render, so that a start from boot evaluates none. */
function DeferredSettingsApp(props: Pick<AppDependencies, 'TimePicker'>) {
  const { SettingsApp } =
    require('./navigation/SettingsApp') as typeof import('./navigation/SettingsApp');
  return <SettingsApp {...props} />;
}

/** Starts the runtime and returns at once. The roots draw nothing until the records are loaded. */
export function createApp({ TimePicker, ...dependencies }: AppDependencies): App {
  const runtimeStore = createStore<Runtime | null>(() => null);
  const startup = startRuntime({ ...dependencies, playPulse: () => playHaptic('pulse') });
  void startup.then((runtime) => runtimeStore.setState(runtime, true));

  function createRoot(content: ReactNode): ComponentType {
    return function Root() {
      const runtime = useStore(runtimeStore);
      if (!runtime) return null;
      return (
        <RuntimeProvider value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>{content}</I18nextProvider>
        </RuntimeProvider>
      );
    };
  }

  return {
    roots: {
      main: createRoot(<DeferredSettingsApp TimePicker={TimePicker} />),
      AzrarControls: createRoot(
        <OverlayBoundary>
          <ControlsWindow />
        </OverlayBoundary>,
      ),
      AzrarPopover: createRoot(
        <OverlayBoundary>
          <PopoverWindow />
        </OverlayBoundary>,
      ),
    },
    dispose: () => void startup.then((runtime) => runtime.dispose()),
  };
}
