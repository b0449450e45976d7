import type { Language } from '@poultry-market/domain';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { Platform } from 'react-native';
import { today } from '@/lib/device/plain-date';
import { currentLanguage, i18n } from '@/lib/i18n';
import { Wording } from '@/lib/i18n/wording';
import { onTick } from './clock';

const WordingContext = createContext(new Wording(currentLanguage()));

function onLanguageChange(listener: (language: Language) => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = useSyncExternalStore(onLanguageChange, currentLanguage);
  const day = useSyncExternalStore(onTick, today);
  const words = useMemo(() => new Wording(language, day), [language, day]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = words.language;
    document.documentElement.dir = words.isRtl ? 'rtl' : 'ltr';
    document.title = words.t('common.appName');
  }, [words]);

  return <WordingContext value={words}>{children}</WordingContext>;
}

export function useWords(): Wording {
  return use(WordingContext);
}
