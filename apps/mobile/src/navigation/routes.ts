import type { HoldReason, Role, WorkPhase } from '@emt/domain';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Tasks: undefined;
  Map: undefined;
  Approvals: undefined;
  Team: undefined;
  Settings: undefined;
};

export type TabName = keyof TabRoutes;

export const tabsFor: Record<Role, readonly TabName[]> = {
  technician: ['Tasks', 'Map', 'Settings'],
  supervisor: ['Tasks', 'Map', 'Approvals', 'Team', 'Settings'],
};

export type VisitRoutes = {
  Task: { taskId: string };
  Scan: { taskId: string };
  Elevators: { taskId: string; opens: 'Checklist' | 'Elevator' };
  Elevator: { taskId: string; elevatorId: string };
  Checklist: { taskId: string; elevatorId: string; itemKey?: string };
  Media: { taskId: string; phase?: WorkPhase };
  Finding: { taskId: string; elevatorId?: string };
  Hold: { taskId: string; reason?: HoldReason };
  Parts: { taskId: string };
  Signature: { taskId: string };
  ChangeStatus: { taskId: string };
  Report: { taskId: string };
};

export type Routes = VisitRoutes & {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Password: undefined;
  Attention: undefined;
  Archive: { query: string };
  /** `inQueue` makes a decision lead on to the next task that awaits one. */
  Review: { taskId: string; inQueue?: boolean };
  Devices: { query: string } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = (): NativeStackNavigationProp<Routes> => useNavigation();
