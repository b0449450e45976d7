import type { InboxPage, Offer, Order, Page } from '@poultry-market/domain';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform, Share, Vibration } from 'react-native';
import { intercept, interceptOnce, link, loseNextReply, sentTo, stall } from '../support/link';
import { newCredentials, newMarket, newTrader } from '../support/market';
import { accountRows, phone, reportNetwork, tapNotification } from '../support/phone';
import { gone, isInSheet, openApp, openAppAs, press, restartApp, see, type, words } from '../support/screens';

describe('a farmer', () => {
  it('signs up, is asked about notifications only after Onboarding, and signs out to an empty phone', async () => {
    const { identifier, password } = newCredentials();
    openApp();
    await press('Create account');
    await type('Phone number', identifier);
    await type('Password', password);
    await press('Create account');

    await type('Name', 'Aicha');
    fireEvent.press(await see('I raise and sell chickens'));
    await press('Home region: Choose');
    fireEvent.press(await see('Souss-Massa'));
    await type('Contact phone', '06 12 34 56 78');
    expect(phone.notifications.calls).toEqual([]);
    await press('Start');
    await see('No offers yet – create your first');
    await waitFor(() => expect(phone.notifications.calls).toContain('prompt'));

    await press('Profile', 'tab');
    await press('Sign out');
    await press('Yes, sign out');
    await see('No fees and no commission.');
    expect([accountRows(), phone.keychain.size]).toEqual([[], 0]);
  });

  it('posts an offer typed in Arabic digits, for the day picked at 00:30 in UTC+1', async () => {
    const farmer = await newTrader('farmer');
    const year = new Date().getFullYear();
    const picked = new Date(year, 11, 31, 0, 30);
    expect(picked.toISOString()).toBe(`${year}-12-30T23:30:00.000Z`);

    await openAppAs(farmer, '/offer/new');
    await type('Average bird weight', '2,2');
    await type('Total quantity', '٣٠٠٠');
    await type('Price per kg', '١٤٫٥٠');
    await press('Public weighbridge', 'radio');
    if (Platform.OS === 'android') mockAndroidDialogDateChange(picked);
    fireEvent.press(screen.getByRole('button', { name: /^Available from/ }));
    if (Platform.OS === 'ios') {
      const calendar = screen.UNSAFE_getByProps({ displayIOS: 'inline' });
      act(() => calendar.props.onChange({ nativeEvent: { timestamp: picked.getTime(), utcOffset: 60 } }));
    }
    await see(`31 December ${year}`);
    await press('Save');

    await see('Offer posted');
    expect((await farmer.call<Page<Offer>>('GET', '/me/offers')).items).toMatchObject([
      { avgWeightKg: '2.20', totalKg: 3000, pricePerKgMad: '14.50', availableFrom: `${year}-12-31` },
    ]);
  });

  it('sees an order arrive, accepts it and calls the buyer', async () => {
    const { farmer, buyer, offer } = await newMarket();
    const dial = jest
      .spyOn(Linking, 'openURL')
      .mockResolvedValueOnce(true)
      .mockRejectedValueOnce(new Error('No dialler'));
    await openAppAs(farmer, '/incoming-orders');
    await see('No orders here');

    await buyer.order(offer);
    fireEvent.press(await see('14,500.00 MAD'));
    await see('Timeline');
    await press('Accept');
    await press('Accept order');

    const call = await screen.findByRole('button', { name: /^Call/ });
    fireEvent.press(call);
    await waitFor(() => expect(dial).toHaveBeenCalledWith(`tel:${buyer.phone}`));
    fireEvent.press(call);
    if (Platform.OS === 'android') await see('The call could not start');
  });

  it('writes to the buyer on WhatsApp, weighs the load and shares what is due', async () => {
    const { farmer, buyer, offer } = await newMarket();
    const order = await farmer.act(await buyer.order(offer), 'accept');
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openAppAs(farmer, `/order/${order.id}`);
    await press('WhatsApp');
    expect(openUrl).toHaveBeenCalledWith('https://wa.me/212698765432');

    await press('Mark completed');
    await type('Weighed at loading (optional)', '١٠٤٣');
    await see('That leaves 1,957 kg of 3,000 kg');
    await press('Yes, completed');
    await see('Order completed');
    await press('Share');
    expect(share.mock.calls[0][0].message).toMatch(words('Amount due: 15,123.50 MAD'));
  });

  it("reads the server's refusal inside the sheet, where no modal covers it", async () => {
    const { farmer, buyer, offer } = await newMarket();
    const order = await buyer.order(offer);
    const refusal = JSON.stringify({ code: 'not_enough_quantity', message: 'Not enough quantity left' });
    intercept(`POST /orders/${order.id}/accept`, async () => new Response(refusal, { status: 409 }));

    await openAppAs(farmer, `/order/${order.id}`);
    await press('Accept');
    await press('Accept order');
    expect(isInSheet(await see('Not enough quantity left'))).toBe(true);
  });

  it('lands on the order whose notification started the app, with home behind it', async () => {
    const { farmer, buyer, offer } = await newMarket();
    const order = await buyer.order(offer);
    const [event] = (await farmer.call<InboxPage>('GET', '/notifications')).items;
    tapNotification({ identifier: event.id, content: { data: { orderId: order.id } } });

    const app = await openAppAs(farmer);
    await see('Timeline');
    expect(app.getPathname()).toBe(`/order/${order.id}`);
    await press('Back');
    await waitFor(() => expect(app.getPathname()).toBe('/my-offers'));
  });

  it('feels and sees news with notifications refused, and the banner leads to its order', async () => {
    const { farmer, buyer, offer } = await newMarket();
    phone.notifications.userAllows = false;
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    const app = await openAppAs(farmer);
    await see('3,000');
    const order = await buyer.order(offer);

    fireEvent.press(await see('New order'));
    await see('Timeline');
    expect(app.getPathname()).toBe(`/order/${order.id}`);
    expect(vibrate).toHaveBeenCalledTimes(1);
    await gone('New order');
  });

  it('finds a working inbox and a way to the settings after refusing notifications', async () => {
    const { farmer, buyer, offer } = await newMarket();
    await buyer.order(offer);
    phone.notifications.userAllows = false;
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await openAppAs(farmer);
    await press('Notifications, 1 unread');
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    fireEvent.press(await see('New order'));
    await see('Timeline');
  });
});

describe('a wholesaler', () => {
  it('orders once although the reply is lost', async () => {
    const { buyer, offer } = await newMarket();
    await openAppAs(buyer, `/offer/${offer.id}`);
    await press('Order');
    await type('Requested quantity', '1000');
    await see('14,500.00 MAD');

    loseNextReply('POST /orders');
    await press('Confirm order');
    await see('Your order was sent');
    expect((await buyer.call<Page<Order>>('GET', '/orders')).items).toHaveLength(1);
    expect(sentTo('POST /orders')).toHaveLength(1);
  });

  it('corrects an order that never left, and names the hour of the truck', async () => {
    const { buyer, offer } = await newMarket();
    await openAppAs(buyer, `/offer/${offer.id}/order`);
    await type('Requested quantity', '2000');
    interceptOnce('POST /orders', () => Promise.reject(new TypeError('Network request failed')));
    await press('Confirm order');
    await see('It was not sent');

    await type('Requested quantity', '200');
    await press('Tomorrow night');
    await press('02:00');
    await press('Confirm order');
    await see('Your order was sent');
    expect((await buyer.call<Page<Order>>('GET', '/orders')).items).toMatchObject([
      { requestedKg: 200, pickupAt: expect.stringContaining('T01:00:00') },
    ]);
  });

  it('pulls to refresh', async () => {
    const { farmer, buyer, offer } = await newMarket();
    await buyer.order(offer);
    intercept('GET /events', stall);
    await openAppAs(buyer, '/my-orders');
    await see('Aicha');
    const refreshControl = () => screen.getByTestId('paged-list').props.refreshControl.props;

    await farmer.call('PUT', '/me', { displayName: 'Ferme du Souss', region: 'MA-09', phone: farmer.phone });
    act(() => refreshControl().onRefresh());
    expect(refreshControl().refreshing).toBe(true);
    await waitFor(() => expect(refreshControl().refreshing).toBe(false));
    expect(screen.getByText(words('Ferme du Souss'))).toBeTruthy();
  });

  it('browses cached offers after a restart in airplane mode, and can order again once back', async () => {
    const [farmer, buyer] = await Promise.all([
      newTrader('farmer', `Farm ${Date.now()}`),
      newTrader('wholesaler'),
    ]);
    const { farmer: seller } = await farmer.postOffer({ pricePerKgMad: '5.00' });
    await openAppAs(buyer);
    await press('Sort: Newest');
    await see(seller.displayName);

    link.up = false;
    restartApp();
    await see('Offline');
    await see('Last updated');
    fireEvent.press(await see(seller.displayName));
    await see('Connect to continue');
    expect(screen.getByRole('button', { name: words('Order', { exact: true }) })).toBeDisabled();

    link.up = true;
    act(() => reportNetwork(true));
    await gone('Connect to continue');
    expect(screen.getByRole('button', { name: words('Order', { exact: true }) })).toBeEnabled();
  });
});
