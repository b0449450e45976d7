import { type Language, LANGUAGES } from '@poultry-market/domain';
import type { ReactElement } from 'react';
import { Segments } from '@/components/ui/segments';
import { useWords } from '@/context/language';
import { useTheme } from '@/context/theme';
import { chooseLanguage } from '@/lib/i18n';

/** Each in its own language, so that anyone can find theirs. */
const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', fr: 'Français', en: 'English' };

export function LanguagePicker(): ReactElement {
  const { t, language } = useWords();
  const segments = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  return (
    <Segments
      as="radio"
      label={t('profile.language')}
      segments={segments}
      selected={language}
      onSelect={chooseLanguage}
    />
  );
}

export function ThemePicker(): ReactElement {
  const { t } = useWords();
  const { name, choose } = useTheme();
  const segments = (['light', 'dark'] as const).map((value) => ({
    value,
    label: t(`profile.themes.${value}`),
  }));
  return (
    <Segments as="radio" label={t('profile.theme')} segments={segments} selected={name} onSelect={choose} />
  );
}
