import { nameKey } from '@shooting/domain/gear/names';
import { derivedId } from '@shooting/domain/schemas/derived-ids';
import type { CardLabel } from '@shooting/files/cards/file-card';
import { ImportDraft } from '@shooting/files/import/import-draft';
import type { OpenAccount } from '@/store/account.store';
import { readSettings, saveSetting } from '@/store/settings';

const PICKED_NAMES = 'imports/picked-names';
const MAX_PICKED_NAMES = 20;

export function startDraft(account: OpenAccount): ImportDraft {
  return new ImportDraft({
    store: account.store,
    userId: account.user.id,
    timeZone: readSettings(account).timeZone,
    now: Date.now()
  });
}

/** Only a hash is kept, since the user may pick someone else's card. Ranges write the family name first or last. */
function hashName({ user }: OpenAccount, name: string): string {
  return derivedId(
    user.id,
    ...nameKey(name)
      .split(/[\s,]+/)
      .sort()
  );
}

/** Tells the cards that have the name or the start number that the user picked before. */
export function createOwnerTest(account: OpenAccount) {
  const names = account.store.local.get<string[]>(PICKED_NAMES) ?? [];
  const remembered = readSettings(account).startNumber;

  return ({ shooter, startNumber }: CardLabel): boolean =>
    shooter && names.length > 0
      ? names.includes(hashName(account, shooter))
      : Boolean(startNumber) && startNumber === remembered;
}

export async function rememberOwner(
  account: OpenAccount,
  picked: readonly CardLabel[]
): Promise<void> {
  const { store } = account;
  const names = picked.flatMap(({ shooter }) =>
    shooter ? hashName(account, shooter) : []
  );
  const startNumber = picked.find(card => card.startNumber)?.startNumber;

  if (names.length > 0) {
    const known = store.local.get<string[]>(PICKED_NAMES) ?? [];

    await store.local.set(
      PICKED_NAMES,
      [...new Set([...names, ...known])].slice(0, MAX_PICKED_NAMES)
    );
  }

  if (startNumber) {
    await saveSetting(store, 'startNumber', startNumber);
  }
}

/** So that no later file asks about these names again. */
export async function rememberDisciplines(
  account: OpenAccount,
  answers: readonly (readonly [name: string, code: string])[]
): Promise<void> {
  if (answers.length > 0) {
    await saveSetting(account.store, 'exerciseDisciplines', {
      ...readSettings(account).exerciseDisciplines,
      ...Object.fromEntries(answers)
    });
  }
}
