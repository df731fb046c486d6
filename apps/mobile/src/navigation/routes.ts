import type { WorkPhase } from '@emt/domain';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Tasks: undefined;
  Map: undefined;
  Approvals: undefined;
  Team: undefined;
  Settings: undefined;
};

export type Routes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Password: undefined;
  Attention: undefined;
  Archive: { query: string };
  /** `inQueue` makes a decision lead on to the next task that awaits one. */
  Review: { taskId: string; inQueue?: boolean };
  Devices: { query: string } | undefined;
  Task: { taskId: string };
  Scan: { taskId: string };
  Checklist: { taskId: string; elevatorId?: string; itemKey?: string };
  Media: { taskId: string; phase?: WorkPhase };
  ChangeStatus: { taskId: string };
  Report: { taskId: string };
  Elevator: { taskId: string; elevatorId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = (): NativeStackNavigationProp<Routes> => useNavigation();
