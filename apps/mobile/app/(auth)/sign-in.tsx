import type { ReactElement } from 'react';
import { CredentialsForm } from '@/components/account/credentials-form';

export default function SignInRoute(): ReactElement {
  return <CredentialsForm startNew={false} />;
}
