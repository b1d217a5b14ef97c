import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Alerts: undefined;
  Team: undefined;
  History: undefined;
  Settings: undefined;
};

/** Each navigator registers the routes that its device and shift state allow. */
export type StackRoutes = {
  ZonePicker: undefined;
  PinSignIn: undefined;
  Tabs: undefined;
  AlertDetail: { alertId: string };
  /** A null `sourceAlertId` makes a general request. */
  AssistanceForm: { sourceAlertId: string | null };
  AssistanceStatus: { alertId: string };
  Dnd: undefined;
  DeviceCheck: undefined;
  BoardSetup: undefined;
  AlertBoard: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends StackRoutes {}
  }
}
