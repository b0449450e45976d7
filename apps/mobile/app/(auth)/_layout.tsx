import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/context/session';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout(): ReactElement {
  const { user } = useSession();
  if (user?.role) return <Redirect href="/" />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={user === null}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
      </Stack.Protected>
      <Stack.Protected guard={user !== null}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
