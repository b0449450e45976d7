import type { ReactElement } from 'react';
import { ProfileForm } from '@/components/account/profile-form';
import { useSession } from '@/context/session';

export default function OnboardingRoute(): ReactElement | null {
  const { user } = useSession();
  return user && <ProfileForm user={user} />;
}
