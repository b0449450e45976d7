import '../global.css';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppFrame } from '@/components/navigation/app-frame';
import { LanguageProvider } from '@/context/language';
import { AccountQueryProvider } from '@/context/query';
import { SessionProvider } from '@/context/session';
import { ThemeProvider } from '@/context/theme';

export default function RootLayout(): ReactElement {
  return (
    <LanguageProvider>
      <ThemeProvider>
        <SessionProvider>
          <AccountQueryProvider>
            <AppFrame>
              <Stack screenOptions={{ headerShown: false, animation: 'none' }} />
            </AppFrame>
          </AccountQueryProvider>
        </SessionProvider>
      </ThemeProvider>
    </LanguageProvider>
  );
}
