import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { chooseLanguage, i18n } from '@/lib/i18n';
import { sessionActions } from '@/lib/session/actions';
import { newCredentials, newMarket } from '../support/market';
import { isInSheet, isInside, openApp, openAppAs, press, see } from '../support/screens';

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
    const wrapper = where === 'sheet' ? 'above-keyboard' : 'form-frame';
    const bare = inputs().filter((input) => !isInside(input, (node) => node.props.testID === wrapper));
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
