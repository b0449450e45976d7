import { formatPhone, type Me, patchBetween, profileForm, readPhone } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/action-bar';
import { ChoiceField, PickerField } from '@/components/ui/choice-field';
import { Truck, Warehouse } from '@/components/ui/icons';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { ScrollBody, Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { TextField } from '@/components/ui/text-field';
import { useWords } from '@/context/language';
import { useProfileRefresh } from '@/hooks/account/use-account';
import { useSchemaForm } from '@/hooks/writes/use-schema-form';
import { useWrite } from '@/hooks/writes/use-write';
import { LanguagePicker } from './preference-pickers';
import { regionChoices } from './region-choices';
import { SignOutButton } from './sign-out-button';

/** Onboarding while the user has no role, and Edit profile afterwards. */
export function ProfileForm({ user, onSaved }: { user: Me; onSaved?: () => void }): ReactElement {
  const words = useWords();
  const { t } = words;
  useProfileRefresh();
  const onboarding = user.role === null;
  const write = useWrite(onboarding ? 'onboard' : 'editProfile', '', onSaved);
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
    progress: write,
    // Only what was edited is sent, so a change made on another phone holds.
    save: (profile) => write.submit(onboarding ? profile : patchBetween(user, profile)),
  });
  const field = { control: form.control, locked: form.locked };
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
    <ActionBar writes progress={form}>
      <SubmitButton label={t(onboarding ? 'onboarding.finish' : 'common.save')} submission={form} />
    </ActionBar>
  );
  return (
    <Screen title={t(onboarding ? 'onboarding.title' : 'profile.edit')} back={!onboarding}>
      <ScrollBody footer={footer}>
        {onboarding && <LanguagePicker />}
        <TextField
          {...field}
          name="displayName"
          kind="name"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
        />
        {onboarding && (
          <ChoiceField
            {...field}
            name="role"
            label={t('onboarding.role')}
            hint={t('onboarding.roleHint')}
            choices={roles}
          />
        )}
        <PickerField
          {...field}
          name="region"
          label={t('profile.region')}
          placeholder={t('common.choose')}
          choices={regionChoices(words, user.region)}
        />
        <TextField
          {...field}
          name="phone"
          kind="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
        />
        {onboarding && <SignOutButton variant="link" />}
      </ScrollBody>
      {!onboarding && <LeaveGuard form={form} />}
    </Screen>
  );
}
