import { eq } from 'drizzle-orm';
import { forgetGuesses } from '../auth/rate-limits';
import { digest } from '../auth/secrets';
import type { Database } from '../database/database';
import { deletedAccounts, users, type User } from './users.table';

/** Every table with an owner follows the user's row by cascade. */
export function deleteAccount(db: Database, user: User): Promise<void> {
  return db.transaction(async transaction => {
    await transaction.delete(users).where(eq(users.id, user.id));
    await forgetGuesses(transaction, user);
    await transaction
      .insert(deletedAccounts)
      .values({ tokenPrefixHash: digest(user.tokenPrefix) })
      .onConflictDoNothing();
  });
}
