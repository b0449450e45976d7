import { auditDatabase } from '../audit/audit-database';
import { migrate } from '../db/migrate';
import { OperatorError } from '../operator-error';
import { nameOf, type Place, withExistingDatabase } from './databases';

export async function checkCommand(place: Place): Promise<void> {
  const violations = await withExistingDatabase(place, async (database) => {
    await migrate(database);
    return auditDatabase(database);
  });
  for (const { rule, message } of violations) console.log(`${rule}: ${message}`);
  if (violations.length > 0) throw new OperatorError(`Violations in ${nameOf(place)}: ${violations.length}`);
  console.log(`No violations in ${nameOf(place)}`);
}
