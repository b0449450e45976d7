// One user's phone in a small market, on a signal that does its worst.
import { type BrowseFilters, DEFAULT_PAGE_SIZE, type RegionCode, type Role } from '@poultry-market/domain';
import type { Paged } from '@/hooks/copy/use-list';
import type { List } from '@/lib/copy/lists';
import { type App, launchLive } from '../launch';
import { ANY_ROUTE, intercept, link, scriptedStreams, type SentRequest, stall } from '../link';
import { newTrader, type Trader } from '../market';
import { reportNetwork, setAppState } from '../phone';
import { pass, settle } from '../time';
import { expectListToAgree, expectViewToAgree, type Row } from './agreement';
import type { Dice } from './dice';
import { MOVES, type Write } from './moves';

const STEP_WEIGHTS = {
  trade: 100,
  'delete an account': 1,
  'open a list': 6,
  'show more': 10,
  refresh: 2,
  'open a row': 6,
  'hold replies': 5,
  'release a reply': 10,
  'lose or find the signal': 2,
  'lose the cursor': 3,
  'leave and return': 1,
  wait: 2,
  restart: 1,
  compare: 8,
};
const MOVE_WEIGHTS = Object.fromEntries(
  Object.entries(MOVES).map(([name, { weight }]) => [name, weight]),
) as Record<keyof typeof MOVES, number>;

/** What a run must have met for its pass to mean something. */
export const WORTH_MEETING = [
  ...Object.keys(STEP_WEIGHTS).filter((step) => step !== 'trade'),
  ...Object.keys(MOVES),
  'a second page',
  'an overtaken reply',
];

const MOST_LISTS_OPEN = 3;
const REFUSALS = [404, 409];

interface OpenList {
  list: List<Row>;
  shown: (() => Paged<Row>) & { leave(): void };
}

export class Run {
  readonly log: string[] = [];
  readonly met = new Set<string>();
  private readonly stream = scriptedStreams();
  private app!: App;
  private user!: Trader;
  /** Each role has the user or a rival first, and one more. */
  private traders!: Record<Role, Trader[]>;
  private lists: OpenList[] = [];
  private leaveRow?: () => void;
  private heldReplies: (() => void)[] = [];
  private holding = false;
  private cursorLost = false;

  constructor(
    private readonly dice: Dice,
    private readonly role: Role,
    private readonly region: RegionCode,
  ) {}

  /** With more than a page of offers, past orders and notifications. */
  async start() {
    const pair = (role: Role) => Promise.all([newTrader(role), newTrader(role)]);
    this.traders = { farmer: await pair('farmer'), wholesaler: await pair('wholesaler') };
    this.user = this.traders[this.role][0];
    const [[farmer], [buyer]] = [this.traders.farmer, this.traders.wholesaler];
    for (let n = 0; n <= DEFAULT_PAGE_SIZE; n++)
      await farmer.act(await buyer.order(await farmer.postOffer({ region: this.region })), 'reject');
    intercept(ANY_ROUTE, (request, send) => this.carry(request, send));
    this.app = await launchLive(this.user);
  }

  /** Leaves the region empty for the next run. */
  async end() {
    for (const farmer of this.traders.farmer) await farmer.call('DELETE', '/me');
  }

  async step(name = this.dice.weighted(STEP_WEIGHTS)) {
    this.log.push(name);
    this.met.add(name);
    await this[name]();
    await settle();
  }

  private async carry(request: SentRequest, send: (query?: string) => Promise<Response>) {
    const forgetsCursor = this.cursorLost && request.route === 'GET /me/changes';
    if (forgetsCursor) this.cursorLost = false;
    const held = this.holding && this.dice.below(3) > 0;
    const reply = await send(forgetsCursor ? '' : undefined);
    if (request.query.includes('cursor=')) this.met.add('a second page');
    if (!held) return reply;
    await Promise.race([new Promise<void>((release) => this.heldReplies.push(release)), stall(request)]);
    if (link.sent.at(-1) !== request) this.met.add('an overtaken reply');
    return reply;
  }

  private note(detail: string) {
    this.log.push(`  ${detail}`);
  }

  /** The user is in half of what their role does, on this phone or on another. */
  async trade() {
    const { dice, region } = this;
    const name = dice.weighted(MOVE_WEIGHTS);
    const move = MOVES[name];
    const trader = dice.pick(
      this.traders['by' in move ? move.by : dice.pick(['farmer', 'wholesaler'] as const)],
    );
    const write = await move.write({ dice, trader, region });
    if (!write) return;
    const onThisPhone = trader === this.user && dice.below(2) === 0;
    const where = onThisPhone ? 'this phone' : trader === this.user ? 'their other phone' : 'someone else';
    this.note(`${name} by ${where}: ${write.path} ${JSON.stringify(write.body)}`);

    if (onThisPhone) this.sendFromPhone(write);
    else
      await trader.call(write.method, write.path, write.body).then(
        () => this.met.add(name),
        (error) => expect(REFUSALS).toContain(error.status),
      );
    await settle();
    // Half of the events are lost.
    if (dice.below(2) === 0) this.stream.send();
  }

  private sendFromPhone({ method, path, body, table }: Write) {
    const { api, absorb, catchUp } = this.app;
    absorb(
      () => api.send(method, path, { body }),
      (row) => (table ? { [table]: [row] } : {}),
    ).then(
      () => catchUp({ dropEarlier: true }),
      () => undefined,
    );
  }

  async 'delete an account'() {
    const role = this.dice.pick(['farmer', 'wholesaler'] as const);
    await this.traders[role][1].call('DELETE', '/me');
    this.traders[role][1] = await newTrader(role);
  }

  private anyList() {
    const { dice, app, region } = this;
    const statuses = dice.pick([
      undefined,
      undefined,
      ['pending'],
      ['accepted'],
      ['rejected'],
      ['completed', 'cancelled'],
      ['completed', 'rejected', 'cancelled'],
    ] as const);
    const narrowing = dice.pick<Partial<BrowseFilters>>([
      {},
      {},
      { scale: 'farm_scale' },
      { minKg: '2.20' },
      { minStockKg: 400 },
    ]);
    const offerId = dice.pick(app.view().orders)?.offerId;
    const lists = [app.ordersList({ statuses }), app.inboxList];
    const ofRole =
      this.role === 'farmer'
        ? [
            app.ownOffersList(dice.pick(['active', 'paused', 'closed'])),
            app.ordersList({ statuses, offerId }),
          ]
        : [app.browseList({ region: [region], ...narrowing, sort: dice.pick(['newest', 'price']) })];
    return dice.pick([...lists, ...ofRole]) as List<Row>;
  }

  'open a list'() {
    const list = this.anyList();
    this.note(`${list.path} ${JSON.stringify(list.query)}`);
    this.lists.unshift({ list, shown: this.app.showList(list) });
    this.lists.splice(MOST_LISTS_OPEN).forEach(({ shown }) => shown.leave());
  }

  'show more'() {
    this.dice.pick(this.lists)?.shown().loadMore();
  }

  refresh() {
    this.dice.pick(this.lists)?.shown().refresh();
  }

  'open a row'() {
    const table = this.dice.pick(['orders', 'offers'] as const);
    const row = this.dice.pick<Row>(this.app.view()[table].slice(0, 10));
    this.note(`${table} ${row?.id}`);
    this.leaveRow?.();
    this.leaveRow = row && this.app.showDetail(table, row.id).leave;
  }

  'hold replies'() {
    this.holding = true;
  }

  'release a reply'() {
    this.heldReplies.splice(this.dice.below(this.heldReplies.length || 1), 1)[0]?.();
  }

  'lose or find the signal'() {
    link.up = !link.up;
    // The system does not always notice.
    if (this.dice.below(2) === 0) reportNetwork(link.up);
  }

  /** As when the server has restarted, or the phone has been away for a week. */
  'lose the cursor'() {
    this.cursorLost = true;
  }

  'leave and return'() {
    setAppState('background');
    setAppState('active');
  }

  wait() {
    return pass(this.dice.pick([2000, 16_000, 30_000]));
  }

  async restart() {
    jest.clearAllTimers();
    [this.lists, this.heldReplies, this.leaveRow] = [[], [], undefined];
    this.app = await launchLive();
    this['open a list']();
  }

  /** The signal mends, the replies come in any order, and the phone catches up once. */
  async compare() {
    const { app, user, role } = this;
    this.holding = false;
    link.up = true;
    while (this.heldReplies.length > 0) await this.step('release a reply');
    // The probe finds the signal, and a list that failed tries again.
    if (!app.isOnline() || this.lists.some(({ shown }) => shown().error || !shown().loaded))
      await pass(32_000);
    void app.catchUp();
    await pass(2000);
    await expectViewToAgree(app.view(), user, role);

    for (const { list, shown } of this.lists) {
      this.note(`${list.path} ${JSON.stringify(list.query)}`);
      // Nothing announces a stranger's offer, so Browse is true as of its last refresh.
      if (list.path === '/offers') {
        shown().refresh();
        await settle();
        if (this.dice.below(2) === 0) shown().loadMore();
        await settle();
      }
      expectListToAgree(shown(), await user.all<Row>(list.path, list.query), role);
    }
  }
}
