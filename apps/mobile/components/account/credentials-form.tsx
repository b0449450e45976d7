import { LIMITS, loginBody, registerBody } from '@poultry-market/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ScrollBody, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useSession } from '@/context/session';
import { useAttempt } from '@/hooks/writes/use-attempt';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { hasCode } from '@/lib/api/failures';
import { ForgotPassword } from './forgot-password';
import { NoticeButton } from './notice-button';
import { SupportContact } from './support-contact';

export function CredentialsForm({ startNew }: { startNew: boolean }): ReactElement {
  // Switched in place, so that what was typed stays.
  const [newAccount, setNewAccount] = useState(startNew);
  const [byEmail, setByEmail] = useState(false);
  const { t } = useWords();
  const { signIn, register } = useSession();
  const attempt = useAttempt(newAccount ? register : signIn);
  const form = useSchemaForm({
    schema: newAccount ? registerBody : loginBody,
    initial: { identifier: '', password: '' },
    save: attempt.submit,
    progress: attempt,
  });
  const title = t(newAccount ? 'auth.createAccount' : 'auth.signIn');
  const footer = (
    <ActionBar progress={form}>
      <Button label={title} onPress={form.submit} busy={form.locked} />
    </ActionBar>
  );
  return (
    <Screen title={title} back>
      <ScrollBody footer={footer}>
        <TextField
          control={form.control}
          name="identifier"
          kind={byEmail ? 'identifier' : 'phoneIdentifier'}
          label={t(byEmail ? 'auth.email' : 'auth.phone')}
          hint={byEmail ? null : t('auth.identifierHint')}
          problemTexts={{ identifier_invalid: t(byEmail ? 'auth.emailInvalid' : 'problems.phone_invalid') }}
          onSubmit={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          kind={newAccount ? 'newPassword' : 'password'}
          label={t('auth.password')}
          hint={newAccount ? t('auth.passwordHint', { min: LIMITS.password.min }) : null}
          onSubmit={form.submit}
        />
        <Button
          variant="link"
          label={t(byEmail ? 'auth.usePhone' : 'auth.useEmail')}
          disabled={form.locked}
          onPress={() => {
            form.clear();
            setByEmail(!byEmail);
            form.setFocus('identifier');
          }}
        />
        {hasCode(form.error, 'suspended') && <SupportContact />}
        {!newAccount && <ForgotPassword />}
        <Button
          variant="link"
          label={t(newAccount ? 'auth.haveAccount' : 'auth.needAccount')}
          disabled={form.locked}
          onPress={() => {
            form.clear();
            setNewAccount(!newAccount);
          }}
        />
        {newAccount && (
          <View>
            <Text variant="secondary" centered>
              {t('notices.agree')}
            </Text>
            <NoticeButton name="terms" variant="link" />
          </View>
        )}
      </ScrollBody>
    </Screen>
  );
}
