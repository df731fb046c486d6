import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ArchiveScreen } from '../features/archive/archive-screen';
import { AttentionScreen } from '../features/attention/attention-screen';
import { DevicesScreen } from '../features/devices/devices-screen';
import { ReviewScreen } from '../features/review/review-screen';
import { PasswordScreen } from '../features/settings/password-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import { DraftsProvider } from '../features/visit/autosave';
import { visitScreens } from '../features/visit/visit-screens';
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

export function SignedOutScreens(): ReactNode {
  return (
    <Stack.Navigator screenOptions={options}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

export function SignedInScreens(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={options}
      screenLayout={sceneLayout}
      layout={({ children }) => <DraftsProvider>{children}</DraftsProvider>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Attention" component={AttentionScreen} />
      <Stack.Screen name="Archive" component={ArchiveScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Task" component={visitScreens.Task} />
      <Stack.Screen name="Scan" component={visitScreens.Scan} />
      <Stack.Screen name="Elevators" component={visitScreens.Elevators} />
      <Stack.Screen name="Elevator" component={visitScreens.Elevator} />
      <Stack.Screen name="Checklist" component={visitScreens.Checklist} />
      <Stack.Screen name="Media" component={visitScreens.Media} />
      <Stack.Screen name="Finding" component={visitScreens.Finding} />
      <Stack.Screen name="Hold" component={visitScreens.Hold} />
      <Stack.Screen name="Parts" component={visitScreens.Parts} />
      <Stack.Screen name="Signature" component={visitScreens.Signature} options={{ gestureEnabled: false }} />
      <Stack.Screen name="ChangeStatus" component={visitScreens.ChangeStatus} />
      <Stack.Screen name="Report" component={visitScreens.Report} />
    </Stack.Navigator>
  );
}
