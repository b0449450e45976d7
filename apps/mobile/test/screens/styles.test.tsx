// On a phone NativeWind turns classes into style objects itself, which the web build never exercises.
import { execFileSync } from 'node:child_process';
import { screen } from 'expo-router/testing-library';
import { Platform, StyleSheet } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
// NativeWind leaves this out under test.
import 'react-native-css-interop/dist/runtime/components';
import { writePreference } from '@/lib/storage/preferences';
import { newMarket } from '../support/market';
import { openAppAs, press, see } from '../support/screens';

beforeAll(() => {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
  injectData(cssToReactNativeRuntime(css.toString(), { inlineRem: 16 }));
});

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const buttonStyle = (name: string) => styleOf(screen.getByRole('button', { name }));

it.each([
  ['light', '17, 125, 57', '#FFFFFF'],
  ['dark', '34, 197, 94', '#052E16'],
])(
  'gives the %s theme its colours, sizes and font, on a screen and in a sheet',
  async (theme, green, label) => {
    writePreference('theme', theme);
    const { farmer, offer } = await newMarket();
    await farmer.call('PATCH', `/offers/${offer.id}`, { status: 'paused' });
    await openAppAs(farmer, `/offer/${offer.id}`);
    await see('Update');

    expect(buttonStyle('Update')).toMatchObject({
      backgroundColor: `rgba(${green}, 1)`,
      minHeight: 56,
    });
    expect(buttonStyle('Resume')).toMatchObject({
      backgroundColor: expect.stringContaining(`rgba(${green}, 0.1`),
      minHeight: 48,
    });
    expect(styleOf(screen.getByText('Update'))).toMatchObject({
      color: label,
      fontFamily: 'PlexArabicBold',
      fontSize: 16,
      lineHeight: 26,
    });

    await press('Update');
    expect(buttonStyle('Save').backgroundColor).toBe(`rgba(${green}, 1)`);
    expect(screen.getAllByTestId('surface').map(styleOf)).toMatchObject([
      { direction: 'ltr', flexGrow: 1 },
      { direction: 'ltr', flexGrow: 1 },
    ]);
  },
);
