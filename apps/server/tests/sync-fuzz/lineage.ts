import type { RecordState } from '@shooting/sync/protocol/messages';

/** Every edit writes a note of its own, and every deletion has a time of its own. */
export function getVersion(state: RecordState | undefined): string | undefined {
  return state?.deletedAt
    ? `deleted ${state.deletedAt}`
    : (state?.data?.notes as string | undefined);
}

const isDeletion = (version: string) => version.startsWith('deleted');

/** Which version of one record was made from which: the truth that the sync is judged by. */
export class Lineage {
  private readonly parents = new Map<string, string[]>();
  private readonly givenUp = new Set<string | undefined>();

  add(version: string, parent: string | undefined): void {
    this.parents.set(version, [
      ...(this.parents.get(version) ?? []),
      ...(parent && parent !== version ? [parent] : [])
    ]);
  }

  giveUp(version: string | undefined): void {
    this.givenUp.add(version);
  }

  descends(version: string, ancestor: string): boolean {
    const line = new Set([version]);

    for (const each of line) {
      this.parents.get(each)?.forEach(parent => line.add(parent));
    }

    return line.has(ancestor);
  }

  /** Versions that nobody built on and that are kept nowhere. One deletion may stand for another. */
  lostVersions(kept: (string | undefined)[]): string[] {
    const versions = [...this.parents.keys()];
    const builtOn = new Set([...this.parents.values()].flat());
    const hasTwoDeletions = versions.filter(isDeletion).length > 1;

    return versions.filter(
      version =>
        !builtOn.has(version) &&
        !this.givenUp.has(version) &&
        !kept.includes(version) &&
        !(isDeletion(version) && hasTwoDeletions)
    );
  }
}
