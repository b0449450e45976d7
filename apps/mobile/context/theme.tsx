import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Appearance, Platform } from 'react-native';
import { type Palette, PALETTES, type ThemeName } from '@/lib/look/palette';
import { readPreference, writePreference } from '@/lib/storage/preferences';

interface Theme {
  name: ThemeName;
  colors: Palette;
  choose: (name: ThemeName) => void;
}

const PREFERENCE = 'theme';
const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  // Light until chosen otherwise, whatever the phone's setting: it is the one that reads in the sun.
  const [name, setName] = useState<ThemeName>(() =>
    readPreference(PREFERENCE) === 'dark' ? 'dark' : 'light',
  );

  // Keyboards, date pickers and scroll bars are drawn by the system.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = name;
    else Appearance.setColorScheme(name);
  }, [name]);

  const theme = useMemo<Theme>(
    () => ({
      name,
      colors: PALETTES[name],
      choose: (chosen) => {
        writePreference(PREFERENCE, chosen);
        setName(chosen);
      },
    }),
    [name],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (theme === null) throw new Error('useTheme needs a ThemeProvider');
  return theme;
}
