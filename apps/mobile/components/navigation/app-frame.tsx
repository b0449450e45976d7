import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { DefaultTheme, LocaleDirContext, ThemeProvider as NavigationTheme } from '@react-navigation/native';
import { FontDisplay, useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { Platform, View } from 'react-native';
import { NewsBanner } from '@/components/notifications/news-banner';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { ScreenNews } from '@/components/ui/screen';
import { Surface } from '@/components/ui/surface';
import { ToastProvider } from '@/components/ui/toast';
import { WriteNews, WriteToasts } from '@/components/writes/write-news';
import { useWords } from '@/context/language';
import { useTheme } from '@/context/theme';
import { keepAppOnDevice } from '@/lib/device/service-worker';
import { FONT_FAMILIES } from '@/lib/look/typography';

const FONTS = {
  [FONT_FAMILIES.regular]: { uri: IBMPlexSansArabic_400Regular, display: FontDisplay.SWAP },
  [FONT_FAMILIES.heavy]: { uri: IBMPlexSansArabic_700Bold, display: FontDisplay.SWAP },
};

const NEWS = { top: <WriteNews />, foot: <NewsBanner /> };

/** Fonts, colours, direction and a centred column around every screen. */
export function AppFrame({ children }: PropsWithChildren): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const { isRtl } = useWords();
  const { name, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: name === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [name, colors],
  );
  // After the fonts, which the worker then finds in the browser's cache.
  useEffect(() => (fontsLoaded || fontError ? keepAppOnDevice() : undefined), [fontsLoaded, fontError]);

  // A phone has the fonts on disk. A browser on a weak signal shows its own until they arrive.
  if (!fontsLoaded && !fontError && Platform.OS !== 'web') return null;
  return (
    <KeyboardProvider>
      <NavigationTheme value={navigationTheme}>
        <LocaleDirContext value={isRtl ? 'rtl' : 'ltr'}>
          <StatusBar style={name === 'dark' ? 'light' : 'dark'} />
          <Surface>
            <View className="flex-1 bg-muted">
              <View className="w-full max-w-column flex-1 self-center bg-background">
                <ToastProvider>
                  <ScreenNews value={NEWS}>{children}</ScreenNews>
                  <WriteToasts />
                </ToastProvider>
              </View>
            </View>
          </Surface>
        </LocaleDirContext>
      </NavigationTheme>
    </KeyboardProvider>
  );
}
