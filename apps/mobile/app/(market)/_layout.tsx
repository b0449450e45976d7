import { type ErrorBoundaryProps, router, Stack, usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { LiveConnection } from '@/components/notifications/live-connection';
import { FailureState, Loading } from '@/components/ui/states';
import { useSession } from '@/context/session';
import { holdReturnPath, takeReturnPath } from '@/lib/navigation/return-path';

/** A link straight to an offer or an order has the tabs behind it, so Back leads home. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return <FailureState error={error} onRetry={() => void retry()} />;
}

function ToSignIn({ href }: { href: string }): null {
  const pathname = usePathname();
  useEffect(() => holdReturnPath(pathname), [pathname]);
  useEffect(() => router.replace(href), [href]);
  return null;
}

function ToHeldLink(): null {
  useEffect(() => {
    const path = takeReturnPath();
    if (path !== null) router.push(path);
  }, []);
  return null;
}

export default function MarketLayout(): ReactElement {
  const { status, user } = useSession();
  if (status === 'loading') return <Loading />;
  if (!user?.role) return <ToSignIn href={user ? '/onboarding' : '/welcome'} />;
  return (
    <>
      <Stack key={user.id} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={user.role === 'farmer'}>
          <Stack.Screen name="offer/new" />
          <Stack.Screen name="offer/[id]/edit" />
          <Stack.Screen name="offer/[id]/pending" />
        </Stack.Protected>
        <Stack.Protected guard={user.role === 'wholesaler'}>
          <Stack.Screen name="offer/[id]/order" />
        </Stack.Protected>
      </Stack>
      <ToHeldLink />
      <LiveConnection />
    </>
  );
}
