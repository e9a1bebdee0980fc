import { isSameJson } from '../json';
import {
  isFields,
  readField,
  VALUE,
  type Fields,
  type FieldTree
} from './field-tree';
import { matchItems } from './match-items';

export type Side = 'mine' | 'theirs';

/** `mine` and `theirs` were each made from `base`. */
export interface Versions<T = unknown> extends Record<Side, T> {
  base: T;
}

/** Two values of one field, list item, shot or total. An empty path stands for the whole record. */
export interface Difference extends Record<Side, unknown> {
  path: (string | number)[];
}

type Path = Difference['path'];

export function mapVersions<T, U>(
  { base, mine, theirs }: Versions<T>,
  map: (version: T) => U
): Versions<U> {
  return { base: map(base), mine: map(mine), theirs: map(theirs) };
}

const toList = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [];

/** A three-way merge of JSON values. Where both sides changed one value, it notes a clash. */
export class Merger {
  readonly clashes: Difference[] = [];

  constructor(
    private readonly winner: Side,
    /** Without a base, every difference is a clash. */
    private readonly hasBase: boolean
  ) {}

  /** The side that holds every change; undefined when each has one of its own. */
  findChangedSide({ base, mine, theirs }: Versions): Side | undefined {
    if (isSameJson(mine, theirs) || (this.hasBase && isSameJson(base, mine))) {
      return 'theirs';
    }

    return this.hasBase && isSameJson(base, theirs) ? 'mine' : undefined;
  }

  clash<T>(path: Path, versions: Record<Side, T>): T {
    const { mine, theirs } = versions;

    if (!isSameJson(mine, theirs)) {
      this.clashes.push({ path, mine, theirs });
    }

    return versions[this.winner];
  }

  merge(tree: FieldTree, path: Path, versions: Versions): unknown {
    const side = this.findChangedSide(versions);

    if (side) {
      return versions[side];
    }

    const parts = this.mergeParts(tree, path, versions);

    if (!parts) {
      return this.clash(path, versions);
    }

    const isLeftOut = !versions.mine || !versions.theirs;

    return isLeftOut && Object.keys(parts).length === 0 ? undefined : parts;
  }

  mergeFields(
    versions: Versions,
    mergeField: (name: string, field: Versions) => unknown
  ): Fields {
    const names = Object.keys({
      ...(versions.theirs as Fields),
      ...(versions.mine as Fields)
    });

    return Object.fromEntries(
      names
        .map(name => [
          name,
          mergeField(
            name,
            mapVersions(versions, version => readField(version, name))
          )
        ])
        .filter(([, value]) => value !== undefined)
    );
  }

  /** Undefined for a value that changes only as a whole. */
  private mergeParts(
    tree: FieldTree,
    path: Path,
    versions: Versions
  ): object | undefined {
    const { mine, theirs } = versions;

    switch (tree.type) {
      case 'object':
        return isFields(mine) &&
          isFields(theirs) &&
          (!tree.tag || mine[tree.tag] === theirs[tree.tag])
          ? this.mergeFields(versions, (name, field) =>
              this.merge(tree.fields.get(name) ?? VALUE, [...path, name], field)
            )
          : undefined;
      case 'map':
        return this.mergeFields(versions, (name, field) =>
          this.merge(tree.item, [...path, name], field)
        );
      case 'list':
        return tree.item.type === 'object'
          ? this.mergeItems(tree.item, path, mapVersions(versions, toList))
          : this.mergeByPlace(path, mapVersions(versions, toList));
      case 'set':
        return mergeSets(mapVersions(versions, toList));
      default:
        return undefined;
    }
  }

  private mergeByPlace(path: Path, lists: Versions<unknown[]>) {
    const { base, mine, theirs } = lists;

    return base.length === mine.length && base.length === theirs.length
      ? base.map((_, at) =>
          this.merge(
            VALUE,
            [...path, at],
            mapVersions(lists, list => list[at])
          )
        )
      : undefined;
  }

  private mergeItems(
    tree: FieldTree,
    path: Path,
    { base, mine, theirs }: Versions<unknown[]>
  ) {
    const myPlaces = matchItems(base, mine);
    const theirPlaces = matchItems(base, theirs);

    if (isReordered(myPlaces)) {
      return undefined;
    }

    const rows = theirPlaces.map((place, at) => ({ place, item: theirs[at] }));

    myPlaces.forEach((place, at) => {
      const item = mine[at];
      const isListed = theirPlaces.some(
        (each, theirAt) =>
          each === place && (place >= 0 || isSameJson(theirs[theirAt], item))
      );
      const next = rows.findIndex(
        row => row.place >= 0 && myPlaces.includes(row.place, at + 1)
      );

      if (!isListed) {
        rows.splice(next < 0 ? rows.length : next, 0, { place, item });
      }
    });

    return rows
      .map(({ place, item }) =>
        place < 0
          ? item
          : this.merge(tree, [...path, place], {
              base: base[place],
              mine: mine[myPlaces.indexOf(place)],
              theirs: theirs[theirPlaces.indexOf(place)]
            })
      )
      .map((item, at) =>
        this.hasBase || rows[at]?.place !== -1
          ? item
          : this.clash([...path, at], { mine: item, theirs: undefined })
      )
      .filter(item => item !== undefined);
  }
}

function isReordered(places: readonly number[]): boolean {
  return places
    .filter(place => place >= 0)
    .some((place, at, kept) => place < (kept[at - 1] ?? 0));
}

function mergeSets({ base, mine, theirs }: Versions<unknown[]>): unknown[] {
  return [...new Set([...theirs, ...mine])].filter(
    item =>
      !base.includes(item) || (mine.includes(item) && theirs.includes(item))
  );
}
