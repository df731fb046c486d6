import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ArchiveScreen } from '../features/archive/archive-screen';
import { AttentionScreen } from '../features/attention/attention-screen';
import { DevicesScreen } from '../features/devices/devices-screen';
import { ReviewScreen } from '../features/review/review-screen';
import { PasswordScreen } from '../features/settings/password-screen';
import { SignInScreen } from '../features/sign-in/sign-in-screen';
import type { Routes } from './routes';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<Routes>();
const options = { headerShown: false };

export function SignedOutScreens(): ReactNode {
  return (
    <Stack.Navigator screenOptions={options}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

export function SignedInScreens(): ReactNode {
  return (
    <Stack.Navigator screenOptions={options}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Attention" component={AttentionScreen} />
      <Stack.Screen name="Archive" component={ArchiveScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
    </Stack.Navigator>
  );
}
