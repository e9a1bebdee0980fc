import type { Licence } from '@shooting/domain/gear/gear-records';
import { nameKey } from '@shooting/domain/gear/names';
import { isInForce, listPermits } from '@shooting/domain/licences/limits';
import type { SheetPurchase } from '../sheet/sheet.types';

const LABEL = /^(?:(?:permit|permiso|autorizacion|aut|num|no|n)\b\W*)+/;
/** "Yes", or the app's name for a permit with no number. */
const UNNUMBERED = /^\D*$|^(?:to|until|hasta)\b/;

function toNumberKey(text = ''): string {
  return nameKey(text).replace(LABEL, '').replace(/\W/g, '');
}

/** By its number, its class, or both. */
export function findNamedLicence(
  name: string,
  licences: readonly Licence[]
): Licence | undefined {
  const key = toNumberKey(name);

  return (
    licences.find(each =>
      [each.number, `${each.class} ${each.number}`]
        .map(toNumberKey)
        .includes(key)
    ) ??
    licences.find(
      each => nameKey(name).split(' ').at(-1) === each.class.toLowerCase()
    )
  );
}

/** By its number, or else the only one in force. A renewal may keep the number. */
export function findNamedPermitId(
  { permit, day }: Pick<SheetPurchase, 'permit' | 'day'>,
  licence: Licence | undefined
): string | undefined {
  if (!permit || !licence) {
    return undefined;
  }

  const isUnnumbered = UNNUMBERED.test(nameKey(permit).replace(LABEL, ''));
  const [found, rival] = listPermits(licence).filter(
    each =>
      isInForce(each, day) &&
      (isUnnumbered || toNumberKey(each.number) === toNumberKey(permit))
  );

  return rival ? undefined : found?.id;
}
