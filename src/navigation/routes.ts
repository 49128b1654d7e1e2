import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { InstalledApp } from '../domain/deviceState';

export type TabRoutes = {
  Home: undefined;
  Styles: undefined;
  Schedules: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Permissions: undefined;
  Tips: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EdgeEditor: undefined;
  PanelEditor: undefined;
  Gestures: undefined;
  Smart: undefined;
  AppRule: InstalledApp;
  ScheduleForm: { scheduleId: string } | undefined;
  Hearing: undefined;
  Sound: undefined;
  Extras: undefined;
  Paywall: undefined;
  Accessibility: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
