import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { ReactTestInstance } from 'react-test-renderer';
import { chooseLanguage, i18n } from '@/lib/i18n';
import { sessionActions } from '@/lib/session/actions';
import { newCredentials, newMarket } from '../support/market';
import { isInSheet, isInside, openApp, openAppAs, press, see } from '../support/screens';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => ({ top: 24, bottom: 48, left: 0, right: 0 }),
}));

const hosts = (type: string) => screen.UNSAFE_root.findAll((node) => node.type === type);
const styleOf = (element: ReactTestInstance) => StyleSheet.flatten(element.props.style);
const labelsOf = (inputs: ReactTestInstance[]) => inputs.map((input) => input.props['aria-label']);
const distinct = <T,>(values: T[]) => [...new Set(values)];

describe.each([
  ['ar', 'rtl', 'right'],
  ['fr', 'ltr', 'left'],
] as const)('in %s', (language, direction, inputSide) => {
  it(`lays out windows, text and inputs ${direction}, without a restart`, async () => {
    const { farmer, offer } = await newMarket();
    await openAppAs(farmer, `/offer/${offer.id}`);
    await see('Update');
    act(() => chooseLanguage(language));
    await press(i18n.t('offer.update'));

    // The app's window and the sheet's.
    expect(screen.getAllByTestId('surface').map((surface) => styleOf(surface).direction)).toEqual([
      direction,
      direction,
    ]);
    // Native Text turns 'left' into the start of the line; an input does not.
    expect(distinct(hosts('Text').map((text) => styleOf(text)?.textAlign)).sort()).toEqual([
      'center',
      'left',
    ]);
    expect(distinct(hosts('Text').map((text) => styleOf(text)?.writingDirection))).toEqual([direction]);
    expect(hosts('TextInput').map(styleOf)).toMatchObject(
      Array(3).fill({ textAlign: inputSide, writingDirection: 'ltr' }),
    );
  });
});

describe('the keyboard covers no input', () => {
  /** A sheet is a window of its own, so a wrapper on the screen below would not help it. */
  async function expectInputsWrapped(count: number, where: 'screen' | 'sheet') {
    const inputs = () => hosts('TextInput').filter((input) => isInSheet(input) === (where === 'sheet'));
    await waitFor(() => expect(labelsOf(inputs())).toHaveLength(count));
    const isWrapper = (node: ReactTestInstance) =>
      node.props.testID === 'above-keyboard' && isInSheet(node) === (where === 'sheet');
    const bare = inputs().filter((input) => !isInside(input, isWrapper));
    expect(labelsOf(bare)).toEqual([]);
  }

  async function expectScreen(path: string, inputs: number) {
    act(() => router.push(path));
    await expectInputsWrapped(inputs, 'screen');
    act(() => router.back());
  }

  async function expectSheet(button: string, inputs: number) {
    await press(button);
    await expectInputsWrapped(inputs, 'sheet');
    await press('Dismiss');
  }

  it('before the market', async () => {
    openApp('/welcome');
    await see('No fees');
    await expectScreen('/sign-in', 2);
    await expectScreen('/sign-up', 2);
    await act(() => sessionActions.register(newCredentials()));
    await see('About you');
    await expectInputsWrapped(2, 'screen');
  });

  it('for a farmer', async () => {
    const { farmer, buyer, offer } = await newMarket();
    const order = await buyer.order(await farmer.postOffer());
    await openAppAs(farmer, '/profile');
    await expectSheet('Change password', 2);
    await expectScreen('/edit-profile', 2);
    await expectScreen('/offer/new', 5);
    await expectScreen(`/offer/${offer.id}/edit`, 5);

    act(() => router.push(`/offer/${offer.id}`));
    await expectSheet('Update', 3);
    act(() => router.push(`/order/${order.id}`));
    await expectSheet('Reject', 1);
    await farmer.act(order, 'accept');
    await expectSheet('Mark completed', 1);
  });

  it('for a wholesaler', async () => {
    const { buyer, offer } = await newMarket();
    await openAppAs(buyer);
    await expectSheet('Weight', 2);
    await expectSheet('More', 1);
    await expectScreen(`/offer/${offer.id}/order`, 2);
  });
});

it('lifts a form by layout to the top of the keyboard, counting the bottom inset once', async () => {
  const keyboard = jest.mocked(useKeyboardState);
  const closed = keyboard.getMockImplementation();
  keyboard.mockImplementation((select) => select!({ isVisible: true, height: 300 } as never));
  await openAppAs((await newMarket()).farmer, '/offer/new');
  const save = await screen.findByRole('button', { name: 'Save' });
  const styles = [];
  for (let node = save.parent; node; node = node.parent) if (node.type === 'View') styles.push(styleOf(node));
  keyboard.mockImplementation(closed);

  expect(styles.reduce((sum, style) => sum + (style?.paddingBottom ?? 0), 0)).toBe(300 + 12);
  expect(styles.filter((style) => style?.transform)).toEqual([]);
  // Any other value takes the comma off Android's decimal pad.
  expect(screen.getByLabelText('Price per kg').props.autoCapitalize).toBe('words');
});

it("keeps the inbox clear of the system's bar, which the tabs do for their own screens", async () => {
  await openAppAs((await newMarket()).farmer);
  await see('3,000');
  expect(screen.queryAllByTestId('bottom-inset')).toHaveLength(0);
  await press('Notifications');
  expect(styleOf(await screen.findByTestId('bottom-inset'))).toEqual({ height: 48 });
});
