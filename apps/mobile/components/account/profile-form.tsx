import { formatPhone, type Me, profileForm, readPhone } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ChoiceField, PickerField } from '@/components/ui/choice-field';
import { Truck, Warehouse } from '@/components/ui/icons';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { FormBody, Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useSession } from '@/context/session';
import { useProfileRefresh } from '@/hooks/account/use-account';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { regionChoices } from './region-choices';

/** Onboarding while the user has no role, and Edit profile afterwards. */
export function ProfileForm({ user, onSaved }: { user: Me; onSaved?: () => void }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { saveProfile, signOut } = useSession();
  useProfileRefresh();
  const onboarding = user.role === null;
  const phone = user.phone ?? readPhone(user.identifier);
  const form = useSchemaForm({
    schema: profileForm,
    initial: {
      displayName: user.displayName ?? '',
      role: user.role ?? '',
      region: user.region ?? '',
      phone: phone ? formatPhone(phone) : '',
    },
    follows: true,
    save: (profile) => saveProfile(profile).then(onSaved),
  });
  const { control } = form;
  const roles = [
    { value: 'farmer', label: t('roles.farmer'), detail: t('onboarding.farmerDetail'), icon: Warehouse },
    {
      value: 'wholesaler',
      label: t('roles.wholesaler'),
      detail: t('onboarding.wholesalerDetail'),
      icon: Truck,
    },
  ];
  const footer = (
    <ActionBar writes error={form.error}>
      <SubmitButton label={t(onboarding ? 'onboarding.finish' : 'common.save')} submission={form} />
    </ActionBar>
  );
  return (
    <Screen title={t(onboarding ? 'onboarding.title' : 'profile.edit')} back={!onboarding}>
      <FormBody footer={footer}>
        <TextField
          control={control}
          name="displayName"
          kind="name"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
        />
        {onboarding && (
          <ChoiceField
            control={control}
            name="role"
            label={t('onboarding.role')}
            hint={t('onboarding.roleHint')}
            choices={roles}
          />
        )}
        <PickerField
          control={control}
          name="region"
          label={t('profile.region')}
          placeholder={t('common.choose')}
          choices={regionChoices(words, user.region)}
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
        />
        {onboarding && <Button variant="link" label={t('profile.signOut')} onPress={() => void signOut()} />}
      </FormBody>
      {!onboarding && <LeaveGuard dirty={form.dirty} sending={form.running} />}
    </Screen>
  );
}
