import { type Credentials, loginBody, registerBody } from '@poultry-market/domain';
import { type ReactElement, useRef, useState } from 'react';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { FormBody, Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { isOutcomeUnknown } from '@/lib/api/failures';
import { ForgotPassword } from './forgot-password';

/** After a lost reply the account may exist already, and then signing in is the way to finish. */
function useRegistration(): (credentials: Credentials) => Promise<void> {
  const { register, signIn } = useSession();
  const mayExist = useRef(false);
  return async (credentials) => {
    try {
      await register(credentials);
    } catch (error) {
      mayExist.current ||= isOutcomeUnknown(error);
      if (!mayExist.current || isOutcomeUnknown(error)) throw error;
      await signIn(credentials).catch(() => Promise.reject(error));
    }
  };
}

export function CredentialsForm({ startNew }: { startNew: boolean }): ReactElement {
  // Switched in place, so that what was typed stays.
  const [newAccount, setNewAccount] = useState(startNew);
  const { t } = useWords();
  const { signIn } = useSession();
  const register = useRegistration();
  const form = useSchemaForm({
    schema: newAccount ? registerBody : loginBody,
    initial: { identifier: '', password: '' },
    save: newAccount ? register : signIn,
  });
  const title = t(newAccount ? 'auth.createAccount' : 'auth.signIn');
  const footer = (
    <ActionBar error={form.error}>
      <Button label={title} onPress={form.submit} busy={form.busy} />
    </ActionBar>
  );
  return (
    <Screen title={title} back>
      <FormBody footer={footer}>
        <TextField
          control={form.control}
          name="identifier"
          kind="identifier"
          label={t('auth.identifier')}
          hint={t('auth.identifierHint')}
          onSubmit={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          kind={newAccount ? 'newPassword' : 'password'}
          label={t('auth.password')}
          hint={newAccount ? t('auth.passwordHint') : null}
          onSubmit={form.submit}
        />
        {!newAccount && <ForgotPassword />}
        <Button
          variant="link"
          label={t(newAccount ? 'auth.haveAccount' : 'auth.needAccount')}
          onPress={() => setNewAccount(!newAccount)}
        />
      </FormBody>
    </Screen>
  );
}
