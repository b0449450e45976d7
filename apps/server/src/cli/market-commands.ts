import { migrate } from '../db/migrate';
import { resetPassword } from '../modules/accounts';
import { OperatorError } from '../operator-error';
import { type Place, withExistingDatabase } from './databases';

export async function resetPasswordCommand(place: Place, identifier: string): Promise<void> {
  const password = await withExistingDatabase(place, async (database) => {
    await migrate(database);
    return resetPassword(database, identifier);
  });
  if (!password) throw new OperatorError('No account has that phone number or e-mail address.');
  console.log(`New password: ${password}`);
  console.log('It is not shown again. The account is signed out on every device.');
}
