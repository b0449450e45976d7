import { auditDatabase } from '../audit/audit-database';
import { dailyBackupFailure } from '../backup/daily';
import { migrate } from '../db/migrate';
import { OperatorError } from '../operator-error';
import { nameOf, type Place, withDatabaseToScan } from './databases';
import { showProgress } from './progress';

export async function checkCommand(place: Place): Promise<void> {
  // First, since what failed the backup may fail the audit too.
  const backupFailure = place.databaseUrl ? undefined : await dailyBackupFailure(place.dataDir);
  if (backupFailure) console.log(`backup: The latest daily backup failed. ${backupFailure}`);

  const violations = await withDatabaseToScan(place, async (database) => {
    await migrate(database);
    return auditDatabase(database, showProgress('Checking', 'rules'));
  });
  for (const { rule, message } of violations) console.log(`${rule}: ${message}`);
  if (violations.length > 0) throw new OperatorError(`Violations in ${nameOf(place)}: ${violations.length}`);
  if (backupFailure) {
    throw new OperatorError(
      'The data is sound, but its backup failed. The server tries again each hour, and when it starts.',
    );
  }
  console.log(`No violations in ${nameOf(place)}`);
}
