import { REGIONS } from '@poultry-market/domain';

import type { FoundAccount, FoundOffer, Report } from '../modules/moderation/service';

/** What could move the cursor, start a false line or reorder a true one. JSON escapes only some of them. */
const UNPRINTABLE = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

/** Everything that a user wrote goes through this on its way to the terminal. */
function quoted(text: string): string {
  return JSON.stringify(text).replace(
    UNPRINTABLE,
    (character) => `\\u${character.codePointAt(0)?.toString(16).padStart(4, '0')}`,
  );
}

export function who(id: string, name: string | null): string {
  return `${id} ${name === null ? '(no name)' : quoted(name)}`;
}

function minuteOf(stored: string): string {
  return `${stored.slice(0, 16)} UTC`;
}

function suspension(since: string | null): string[] {
  return since ? [`  suspended since ${minuteOf(since)}`] : [];
}

function offerLine({ id, status, remainingKg, avgWeightKg, pricePerKgMad, label, note }: FoundOffer): string {
  const words = [label, note].flatMap((text) => (text === null ? [] : quoted(text)));
  return [
    `  offer ${id} ${status}, ${remainingKg} kg of ${avgWeightKg} kg birds at ${pricePerKgMad} MAD`,
    ...words,
  ].join(' ');
}

export function accountText(account: FoundAccount): string {
  const region = account.region ? ` in ${REGIONS[account.region].nameFr}` : '';
  return [
    who(account.id, account.displayName),
    `  ${account.role ?? 'no role yet'}${region}, joined ${minuteOf(account.createdAt)}`,
    `  signs in with ${account.identifier}, contact phone ${account.phone ?? 'none'}`,
    `  reports against it: ${account.reports}`,
    ...suspension(account.suspendedAt),
    ...account.offers.map(offerLine),
  ].join('\n');
}

export function reportText(report: Report): string {
  return [
    `${minuteOf(report.createdAt)} ${report.reason}: ${report.kind} ${report.subjectId}`,
    `  against ${who(report.reportedId, report.reportedName)}`,
    ...suspension(report.suspendedAt),
    ...(report.words ? [`  who wrote ${quoted(report.words)}`] : []),
    `  from ${who(report.reporterId, report.reporterName)}`,
    ...(report.note ? [`  who says ${quoted(report.note)}`] : []),
  ].join('\n');
}
