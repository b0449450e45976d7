import { type ErrorBoundaryProps, router, Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { Fragment, type ReactElement, useEffect, useState } from 'react';
import { LiveConnection } from '@/components/notifications/live-connection';
import { FailureState, Loading } from '@/components/ui/states';
import { useSession } from '@/context/session';
import { useSessionId } from '@/hooks/account/use-session-id';
import { holdReturnPath, takeReturnPath } from '@/lib/navigation/return-path';

/** A link straight to an offer or an order has the tabs behind it, so Back leads home. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return <FailureState error={error} onRetry={() => void retry()} />;
}

function ToSignIn({ href, lastUserId }: { href: string; lastUserId?: string }): null {
  const pathname = usePathname();
  useEffect(() => holdReturnPath(pathname, lastUserId), [pathname, lastUserId]);
  // The server's page for a link leaves here the button that was tapped while the app was on its way.
  const [tapped] = useState(useGlobalSearchParams()['#']);
  const next = href === '/welcome' && (tapped === 'sign-up' || tapped === 'sign-in') ? `/${tapped}` : href;
  useEffect(() => router.replace(next), [next]);
  return null;
}

function ToHeldLink({ userId }: { userId: string }): null {
  useEffect(() => {
    const path = takeReturnPath(userId);
    if (path) router.push(path);
  }, [userId]);
  return null;
}

export default function MarketLayout(): ReactElement {
  const { status, user } = useSession();
  const sessionId = useSessionId();
  const [lastUserId, setLastUserId] = useState(user?.id);
  if (user && user.id !== lastUserId) setLastUserId(user.id);

  if (status === 'loading') return <Loading />;
  if (!user?.role) return <ToSignIn href={user ? '/onboarding' : '/welcome'} lastUserId={lastUserId} />;
  return (
    // Each session has a copy of its own, and screens that watch it.
    <Fragment key={sessionId}>
      <Stack screenOptions={{ headerShown: false }}>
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
      <ToHeldLink userId={user.id} />
      <LiveConnection />
    </Fragment>
  );
}
