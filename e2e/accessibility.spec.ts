// Every screen and sheet, with the longest names, notes and figures that the rules allow.
import { newEmail, ok } from '../apps/server/test/support/traders';
import { opening } from './support/catalogues';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspection';
import type { Market } from './support/market';
import type { Phone } from './support/phone';
import { loseSignalAt } from './support/weak-link';

const LOOKS = [
  { language: 'ar', theme: 'light' },
  { language: 'fr', theme: 'dark' },
  { language: 'en', theme: 'light' },
] as const;
const NOTE = 'دجاج ملقح بصحة جيدة، chargement la nuit. '.repeat(8).slice(0, 300);
const LARGEST = {
  totalKg: 100_000,
  pricePerKgMad: '100',
  region: 'MA-01',
  label: 'W'.repeat(40),
  note: NOTE,
};

async function crowdedMarket(market: Market) {
  const farmer = await market.farmer({ displayName: 'تعاونية الأطلس الكبير '.repeat(3).slice(0, 60) });
  const buyer = await market.wholesaler({ displayName: 'W'.repeat(60) });
  const offer = await farmer.offer(LARGEST);
  await ok(farmer.act(await buyer.order(offer, 100_000), 'reject', { reason: NOTE }));
  await ok(farmer.act(await buyer.order(offer, 40_000, { message: NOTE }), 'accept'));
  await buyer.order(offer, 60_000, { message: NOTE });
  return { farmer, buyer, unordered: await farmer.offer(LARGEST) };
}

async function inspectSheets(phone: Phone, ...openers: (string | RegExp)[]) {
  for (const opener of openers) {
    await phone.tap(opener);
    await expect(phone.sheet).toBeVisible();
    await inspect(phone, `the sheet of ${opener}`);
    await phone.tap(phone.words.common.dismiss);
  }
}

async function inspectScreen(phone: Phone, title: string, shown = title) {
  await expect(phone.title).toHaveText(title);
  if (shown !== title) await expect(phone.screen).toShow(shown);
  await inspect(phone, `${title}: ${shown}`);
}

for (const look of LOOKS) {
  test.describe(`${look.language}, ${look.theme}`, () => {
    test('signing up, and the profile', async ({ open }) => {
      const phone = await open(null, '/', look);
      const { auth, common, notices, onboarding, password, problems, profile, roles, tabs } = phone.words;
      await phone.expectWelcome();
      await inspect(phone, 'Welcome');
      await inspectSheets(phone, notices.privacy);
      await phone.tap(auth.signIn, auth.signIn);
      await inspectScreen(phone, auth.signIn, problems.required);
      await inspectSheets(phone, auth.forgot);
      await phone.tap(auth.needAccount);
      await inspectScreen(phone, auth.createAccount);
      await inspectSheets(phone, notices.terms);
      await phone.back();
      await phone.enter(newEmail(), 'createAccount');
      await phone.fill({ [profile.name]: 'Amina', [profile.phone]: '0611223344' });
      await phone.choose(roles.farmer);
      await inspectScreen(phone, onboarding.title);
      await phone.pick(profile.region, look.language === 'ar' ? 'سوس-ماسة' : 'Souss-Massa');
      await phone.tap(onboarding.finish);
      await phone.openTab(tabs.profile);
      await inspectScreen(phone, tabs.profile);
      await inspectSheets(
        phone,
        phone.words.identifier.change,
        password.change,
        profile.signOut,
        profile.delete,
      );
      await phone.tap(profile.edit);
      await phone.fill({ [profile.name]: 'Amina B' });
      await inspectScreen(phone, profile.edit);
      await inspectSheets(phone, common.back);
      await phone.page.goto('/nowhere');
      await inspectScreen(phone, common.appName, common.goHome);
    });

    test("the farmer's screens", async ({ open, market }) => {
      const phone = await open((await crowdedMarket(market)).farmer, '/', { ...look, notifications: false });
      const { myOffers, notifications, offer, order, orderActions, orders, tabs } = phone.words;
      await expect(phone.cards).toHaveCount(2);
      await inspectScreen(phone, tabs.myOffers);
      await phone.tap(myOffers.new, phone.words.offerForm.post);
      await inspectScreen(phone, myOffers.new, phone.words.problems.scale_invalid);
      await phone.back();
      await phone.cards.first().click();
      await inspectSheets(phone, offer.update);
      await phone.back();
      await phone.cards.last().click();
      await inspectScreen(phone, offer.title, phone.words.orderGroups.rejected);
      await inspectSheets(phone, offer.update, offer.close);
      await phone.tap(offer.edit);
      await inspectScreen(phone, phone.words.offerForm.editTitle);
      await phone.tap(offer.seePending);
      await inspectScreen(phone, orders.pendingTitle);
      await phone.back();
      await phone.back();
      await phone.back();
      await phone.openTab(tabs.orders);
      await inspectScreen(phone, orders.incoming);
      await phone.cards.click();
      await inspectScreen(phone, order.title);
      await inspectSheets(
        phone,
        orderActions.accept.open,
        orderActions.reject.open,
        phone.words.report.open,
        phone.words.block.open,
      );
      await phone.back();
      await phone.openTab(phone.words.orderTabs.accepted);
      await inspectScreen(phone, orders.incoming, phone.words.pickup.none);
      await phone.cards.click();
      await inspectSheets(phone, orderActions.notCollected.open);
      await phone.tap(orderActions.complete.open);
      await phone.fill({ [phone.words.weighing.weighedOptional]: '80000' });
      await phone.tap(orderActions.complete.confirm);
      await inspect(phone, 'a weight far from its order');
      await phone.sheet.getByRole('button').last().click();
      await inspectSheets(phone, orderActions.correctWeight.open);
      await inspectScreen(phone, order.title, phone.words.weighing.due);
      await phone.back();
      await phone.openTab(phone.words.orderTabs.all);
      await inspectScreen(phone, orders.incoming);
      await phone.bell.click();
      await inspectScreen(phone, notifications.title, notifications.off);
    });

    test("the wholesaler's screens", async ({ open, market }) => {
      const { farmer, buyer, unordered } = await crowdedMarket(market);
      const phone = await open(buyer, '/', look);
      const { browse, common, offer, order, orderActions, orderForm, orderTabs, tabs } = phone.words;
      await expect(phone.cards).toHaveCount(2);
      await inspectScreen(phone, browse.title);
      await inspectSheets(phone, browse.region, browse.weight, browse.scale, browse.needs);
      await phone.cards.first().click();
      await inspectScreen(phone, offer.title);
      await phone.tap(offer.order, new RegExp(`^${opening(orderForm.all).replace('(', '')}`));
      await phone.tap(phone.words.pickup.anotherDay, '02:00');
      await inspectScreen(phone, orderForm.title);
      await ok(farmer.edit(unordered, { pricePerKgMad: '99.99' }));
      await inspectSheets(phone, orderForm.confirm);
      const signal = await loseSignalAt(phone.page, 'POST /orders', 'request');
      await phone.tap(orderForm.confirm);
      await inspectScreen(phone, orderForm.title, phone.words.writes.unknown);
      await phone.back();
      await signal.restore();
      await inspectScreen(phone, offer.title, phone.words.writes.placeOrder.failed);
      await phone.tap(common.open, orderForm.confirm);
      await inspectScreen(phone, tabs.myOrders);
      await phone.cards.first().click();
      await inspectSheets(phone, orderActions.cancel.open);
      await phone.back();
      await phone.openTab(orderTabs.accepted);
      await phone.cards.click();
      await expect(phone.button(order.seeOthers)).toBeVisible();
      await phone.page.context().setOffline(true);
      await inspectScreen(phone, order.title, common.offline);
    });
  });
}
