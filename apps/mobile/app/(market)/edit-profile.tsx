import type { ReactElement } from 'react';
import { ProfileForm } from '@/components/account/profile-form';
import { useSession } from '@/context/session';
import { goBack } from '@/lib/navigation/go-back';

export default function EditProfileRoute(): ReactElement | null {
  const { user } = useSession();
  return user && <ProfileForm user={user} onSaved={goBack} />;
}
