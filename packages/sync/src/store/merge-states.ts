import { mergeRecord, type Merge } from '@shooting/domain/changes/merge-record';
import type { Side, Versions } from '@shooting/domain/changes/merger';
import { withUnknownFields } from '@shooting/domain/changes/unknown-fields';
import { isSameJson } from '@shooting/domain/json';
import { KIND_RULES } from '@shooting/domain/kind-rules';
import type { RecordAddress, RecordState } from '../protocol/messages';
import { isLive, withSourcePart } from '../protocol/record-state';
import type { Conflict } from './store-format';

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
  // What a deletion itself wrote into the record goes with the deletion.
  const isMergeable =
    live === 'mine' &&
    data &&
    KIND_RULES[kind]?.deletion?.isPlainDeletion(data);

  return {
    merged: stays
      ? { data: isMergeable ? data : liveData }
      : { ...states[deleted], data: states[deleted].data && data },
    clashes: isClash
      ? [{ path: [], mine: undefined, theirs: undefined, [live]: liveData }]
      : []
  };
}

/** The record once a losing copy's own changes are laid over it. */
export function planRestore(
  conflict: Conflict,
  theirs: RecordState
): RecordState {
  const { kind, base, mine } = conflict;
  const data =
    base || !mine.data
      ? mine.data
      : withUnknownFields(kind, mine.data, theirs.data);

  return mergeStates(
    conflict,
    {
      // Whether the record is deleted always follows the user's copy.
      base: { ...theirs, data: theirs.data && ((base ?? theirs).data ?? {}) },
      mine: { ...mine, data },
      theirs
    },
    'mine'
  ).merged;
}
