import { LIMITS, passwordBody } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { KeyRound } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useWords();
  const write = useWrite('changePassword', '', onClose);
  const form = useSchemaForm({
    schema: passwordBody,
    initial: { currentPassword: '', newPassword: '' },
    save: write.submit,
    progress: write,
  });
  return (
    <ConfirmSheet
      title={t('password.change')}
      icon={KeyRound}
      confirmLabel={t('common.save')}
      submission={form}
      dirty={form.dirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        locked={form.locked}
        name="currentPassword"
        kind="password"
        label={t('password.current')}
      />
      <TextField
        control={form.control}
        locked={form.locked}
        name="newPassword"
        kind="newPassword"
        label={t('password.new')}
        hint={t('auth.passwordHint', { min: LIMITS.password.min })}
        onSubmit={form.submit}
      />
      <Text variant="secondary">{t('password.otherDevices')}</Text>
    </ConfirmSheet>
  );
}
