import { formatPhone, identifierBody } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { KeyRound } from '@/components/ui/icons';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';

export function IdentifierSheet({
  suggestedPhone,
  onClose,
}: {
  suggestedPhone?: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useWords();
  const write = useWrite('changeIdentifier', '', onClose);
  const form = useSchemaForm({
    schema: identifierBody,
    initial: { identifier: formatPhone(suggestedPhone ?? ''), currentPassword: '' },
    save: write.submit,
    progress: write,
  });
  const field = { control: form.control, locked: form.locked };
  return (
    <ConfirmSheet
      title={t('identifier.change')}
      icon={KeyRound}
      confirmLabel={t('common.save')}
      submission={form}
      dirty={form.dirty}
      onClose={onClose}
    >
      <TextField
        {...field}
        name="identifier"
        kind="identifier"
        label={t('identifier.new')}
        hint={t('identifier.hint')}
      />
      <TextField
        {...field}
        name="currentPassword"
        kind="password"
        label={t('password.current')}
        onSubmit={form.submit}
      />
    </ConfirmSheet>
  );
}
