import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { ArchiveScreen } from '../features/archive/archive-screen';
import { AttentionScreen } from '../features/attention/attention-screen';
import { ChecklistScreen } from '../features/checklist/checklist-screen';
import { DevicesScreen } from '../features/devices/devices-screen';
import { ElevatorScreen } from '../features/elevator/elevator-screen';
import { ElevatorsScreen } from '../features/elevator/elevators-screen';
import { FindingScreen } from '../features/findings/finding-screen';
import { HoldScreen } from '../features/hold/hold-screen';
import { MediaScreen } from '../features/media/media-screen';
import { PartsScreen } from '../features/parts/parts-screen';
import { ReportScreen } from '../features/report/report-screen';
import { ReviewScreen } from '../features/review/review-screen';
import { ScanScreen } from '../features/scan/scan-screen';
import { PasswordScreen } from '../features/settings/password-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { SignatureScreen } from '../features/signature/signature-screen';
import { ChangeStatusScreen } from '../features/status/change-status-screen';
import { TaskScreen } from '../features/task-detail/task-screen';
import { DraftsProvider } from '../features/visit/autosave';
import { TaskScope } from '../features/visit/task-scope';
import { BesideRail } from './beside-rail';
import type { Routes } from './routes';
import { sceneLayout } from './scene';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<Routes>();
const options: NativeStackNavigationOptions = {
  headerShown: false,
  // Under a card, a browser takes a screen out of the layout. Its list then finds that rows have no height, and draws
  // them all.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

/** Gives a screen of a visit the task that its route names. */
const inTask = ({
  route,
  children,
}: {
  route: { params: { taskId: string } };
  children: ReactNode;
}): ReactElement => sceneLayout({ children: <TaskScope taskId={route.params.taskId}>{children}</TaskScope> });

export function SignedOutScreens(): ReactNode {
  return (
    <Stack.Navigator screenOptions={options}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

/** With `getComponent`, a screen's modules do not run until it is first opened. */
export function SignedInScreens(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={options}
      screenLayout={sceneLayout}
      layout={({ state, children }) => (
        <BesideRail stack={state}>
          <DraftsProvider>{children}</DraftsProvider>
        </BesideRail>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen name="Password" getComponent={() => PasswordScreen} />
      <Stack.Screen name="Attention" getComponent={() => AttentionScreen} />
      <Stack.Screen name="Archive" getComponent={() => ArchiveScreen} />
      <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
      <Stack.Screen name="Devices" getComponent={() => DevicesScreen} />
      <Stack.Screen name="Task" getComponent={() => TaskScreen} layout={inTask} />
      <Stack.Screen name="Scan" getComponent={() => ScanScreen} layout={inTask} />
      <Stack.Screen name="Elevators" getComponent={() => ElevatorsScreen} layout={inTask} />
      <Stack.Screen name="Elevator" getComponent={() => ElevatorScreen} layout={inTask} />
      <Stack.Screen name="Checklist" getComponent={() => ChecklistScreen} layout={inTask} />
      <Stack.Screen name="Media" getComponent={() => MediaScreen} layout={inTask} />
      <Stack.Screen name="Finding" getComponent={() => FindingScreen} layout={inTask} />
      <Stack.Screen name="Hold" getComponent={() => HoldScreen} layout={inTask} />
      <Stack.Screen name="Parts" getComponent={() => PartsScreen} layout={inTask} />
      <Stack.Screen
        name="Signature"
        getComponent={() => SignatureScreen}
        layout={inTask}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="ChangeStatus" getComponent={() => ChangeStatusScreen} layout={inTask} />
      <Stack.Screen name="Report" getComponent={() => ReportScreen} layout={inTask} />
    </Stack.Navigator>
  );
}
