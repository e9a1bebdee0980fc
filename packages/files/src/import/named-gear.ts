import { isSameCalibre } from '@shooting/domain/gear/calibres';
import { nameKey } from '@shooting/domain/gear/names';
import { derivedId } from '@shooting/domain/schemas/derived-ids';
import type { ImportDraft } from './import-draft';

export type GearFinder = ReturnType<typeof createGearFinder>;

/** Gives the id of the firearm or ammunition that a sheet names, and adds what the account lacks. */
export function createGearFinder(draft: ImportDraft) {
  const { store } = draft.target;
  const ids = new Map<string, string>();

  function findOrAdd(
    kind: 'firearms' | 'ammo',
    name: string,
    calibre: string
  ): string {
    const key = nameKey(name);
    const sameName = [...store.list(kind), ...draft.listGear(kind)].filter(
      each => nameKey(each.name) === key
    );
    const known = sameName.find(
      each => isSameCalibre(each.calibre, calibre) !== false
    );
    const id = known?.id ?? derivedId('sheet', kind, key, nameKey(calibre));

    // One that an earlier import added may have been renamed since.
    if (!known && !store.get(kind, id)) {
      draft.put(
        kind,
        id,
        kind === 'ammo' ? { name, calibre } : { name, calibre, type: '' }
      );
    }

    return id;
  }

  return (kind: 'firearms' | 'ammo', name: string, calibre = ''): string => {
    const asked = `${kind}\n${name}\n${calibre}`;
    const id = ids.get(asked) ?? findOrAdd(kind, name, calibre);

    ids.set(asked, id);

    return id;
  };
}
