import type { ReactElement } from 'react';
import { CredentialsForm } from '@/components/account/credentials-form';

export default function SignUpRoute(): ReactElement {
  return <CredentialsForm startNew />;
}
