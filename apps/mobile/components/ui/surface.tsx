import { vars } from 'nativewind';
import { type PropsWithChildren, type ReactElement, useSyncExternalStore } from 'react';
import { Platform, View } from 'react-native';
import { useWords } from '@/context/language';
import { useTheme } from '@/context/theme';
import { isShieldUp, onShieldChange } from '@/lib/device/tap-shield';
import { type Palette, PALETTES } from '@/lib/look/palette';

function colorVariables(palette: Palette): ReturnType<typeof vars> {
  const channels = (hex: string): string =>
    [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
  return vars(Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)])));
}

const VARIABLES = { light: colorVariables(PALETTES.light), dark: colorVariables(PALETTES.dark) };

function TapShield(): ReactElement | null {
  const up = useSyncExternalStore(onShieldChange, isShieldUp);
  return up ? <View testID="tap-shield" collapsable={false} className="absolute inset-0" /> : null;
}

/** Gives a window its colours, its direction and its tap shield. A sheet is a window of its own, so it needs one too. */
export function Surface({ children }: PropsWithChildren): ReactElement {
  const direction = useWords().isRtl ? 'rtl' : 'ltr';
  const variables = VARIABLES[useTheme().name];
  const placement =
    Platform.OS === 'web'
      ? { dir: direction, style: variables }
      : { style: [variables, { direction } as const] };
  return (
    <View testID="surface" className="flex-1" {...placement}>
      {children}
      <TapShield />
    </View>
  );
}
