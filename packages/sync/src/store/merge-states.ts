import { mergeRecord, type Merge } from '@shooting/domain/changes/merge-record';
import type { Side, Versions } from '@shooting/domain/changes/merger';
import { isSameJson } from '@shooting/domain/json';
import type { RecordAddress, RecordState } from '../protocol/messages';
import { withSourcePart } from '../protocol/record-state';

const isLive = ({ data, deletedAt }: RecordState) =>
  data !== null && !deletedAt;

/** `mergeRecord` where any version may be deleted. A deletion clashes with the other side's edit. */
export function mergeStates(
  address: RecordAddress,
  states: Versions<RecordState>,
  winner: Side
): Merge<RecordState> {
  const { kind } = address;
  const { mine, theirs } = states;
  // A source's update is nobody's edit.
  const base = withSourcePart(kind, states.base.data, theirs);
  const myData = withSourcePart(kind, mine.data, theirs);
  const { merged: data, clashes } =
    myData && theirs.data
      ? mergeRecord(
          address,
          { base: base ?? {}, mine: myData, theirs: theirs.data },
          winner
        )
      : { merged: myData ?? theirs.data, clashes: [] };

  if (isLive(mine) === isLive(theirs)) {
    return isLive(mine)
      ? { merged: { data }, clashes }
      : { merged: theirs, clashes: [] };
  }

  const live = isLive(mine) ? 'mine' : 'theirs';
  const deleted = isLive(mine) ? 'theirs' : 'mine';
  const wasLive = isLive(states.base);
  const liveData = live === 'mine' ? myData : theirs.data;
  const isClash = wasLive && !isSameJson(base, liveData);
  const stays = isClash ? winner === live : !wasLive;

  return {
    // What a deletion itself wrote into the record goes with the deletion.
    merged: stays
      ? { data: isClash ? liveData : data }
      : { ...states[deleted], data: states[deleted].data && data },
    clashes: isClash
      ? [{ path: [], mine: undefined, theirs: undefined, [live]: liveData }]
      : []
  };
}
