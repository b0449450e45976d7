import { type NewReport, refusalIfTooFast, REPORTS_PER_DAY } from '@poultry-market/domain';
import type { Store } from '../../db/store';
import { takeTurn } from '../accounts/locks';
import { ApiError, found } from '../api-error';
import type { Trader } from '../context';
import type { RequestKey } from '../idempotency/keys';
import { commitOnce } from '../idempotency/service';
import { idOf } from '../wire';
import { findFarmerOfOffer, findOtherParty, insertReport, listRecentReports } from './queries';

export function sendReport(
  store: Store,
  { userId, role }: Trader,
  { offerId, orderId, reason, note }: NewReport,
  key?: RequestKey,
): Promise<void> {
  const isOfOffer = typeof offerId === 'string';
  const subject = { userId, subjectId: idOf(offerId ?? orderId ?? '') };
  const findReported = isOfOffer ? findFarmerOfOffer : findOtherParty({ role });
  return commitOnce(store, userId, key, async (tx, useKey) => {
    // A farmer sees nobody else's offers.
    if (isOfOffer && role === 'farmer') throw new ApiError('not_found');
    const [, reported, recent] = await Promise.all([
      takeTurn(tx, userId),
      findReported(tx, subject),
      listRecentReports(tx, { userId }),
    ]);
    const reportedId = found(reported).id;
    const tooFast = refusalIfTooFast(
      'reportsPerDay',
      recent.map(({ seconds }) => seconds),
      REPORTS_PER_DAY,
    );
    if (tooFast) throw new ApiError(tooFast.code, tooFast);
    await tx.commitWith([useKey(tx, userId), insertReport(tx, { ...subject, reportedId, reason, note })]);
  });
}
