import { DELETED_USER_NAMES, type Me, type Party, type RegionCode } from '@poultry-market/domain';
import { present } from '../../db/statement';
import { instant } from '../wire';
import type { Account } from './queries';

export function meView({ id, identifier, role, displayName, region, phone, createdAt }: Account): Me {
  return { id, identifier, role, displayName, region, phone, createdAt: instant(createdAt) };
}

/** Whoever has traded has a name, until deletion erases it. */
export function nameView(storedName: string | null): Pick<Party, 'displayName' | 'deleted'> {
  return { displayName: storedName ?? DELETED_USER_NAMES.en, deleted: storedName === null };
}

export function partyView(id: string, storedName: string | null, region: RegionCode | null): Party {
  const { displayName, deleted } = nameView(storedName);
  return { id, displayName, region: present(region ?? undefined), deleted };
}

export function standingView(
  joinedAt: string,
  completedDeals: number,
): Pick<Party, 'memberSince' | 'completedDeals'> {
  return { memberSince: instant(joinedAt), completedDeals };
}
