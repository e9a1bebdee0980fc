import type { Capture } from '../schemas/capture.schema';
import type { Session } from '../schemas/session.schema';
import { countShots } from '../sessions/counted-shots';
import { packShots, unpackShots } from '../sessions/packed-shots';
import { listSeriesNumbers, tallyScores } from '../sessions/session-totals';
import type { Shot } from '../sessions/shot';
import { VALUE } from './field-tree';
import { mapVersions, type Merger, type Versions } from './merger';

type Sheet = ReturnType<typeof toSheet>;

/** A typed shot is known by its place on the score sheet, and a total by its number. */
function toSheet({ shots: packed, totals = [], ...layout }: Capture) {
  const shots = new Map<string, Shot>();
  const numbers = listSeriesNumbers(
    totals.map(({ seriesNo, stage }) => ({
      seriesNo:
        layout.totalsBy === 'stage' && stage !== undefined
          ? stage + 1
          : seriesNo
    }))
  );

  for (const shot of unpackShots(packed)) {
    let place = `${shot.isWarmup ? 'w' : ''}${shot.seriesNo}.${shot.index}`;

    while (shots.has(place)) {
      place += '+';
    }

    shots.set(place, shot);
  }

  return {
    layout,
    shots,
    totals: new Map(
      totals.map(({ seriesNo, ...total }, at) => [numbers[at] ?? 0, total])
    )
  };
}

const hasPlaceNotIn = (a: Sheet, b: Sheet) =>
  [...a.shots.keys()].some(place => !b.shots.has(place));

/** True when a place means the same shot or total on both sheets. */
function haveSamePlaces(a: Sheet, b: Sheet): boolean {
  const [length, otherLength] = [a.layout.seriesLength, b.layout.seriesLength];

  return (
    (a.layout.totalsBy === b.layout.totalsBy || a.totals.size === 0) &&
    (length === otherLength ||
      (!(length && otherLength) &&
        !(hasPlaceNotIn(a, b) && hasPlaceNotIn(b, a))))
  );
}

function canMergeByPlace({ base, mine, theirs }: Versions<Sheet>): boolean {
  return (
    haveSamePlaces(base, mine) &&
    haveSamePlaces(base, theirs) &&
    haveSamePlaces(mine, theirs) &&
    mine.layout.scoring === theirs.layout.scoring &&
    [...mine.shots].every(
      ([place, { stage }]) =>
        (theirs.shots.get(place) ?? { stage }).stage === stage
    )
  );
}

function mergePlaces<Place extends string | number, T extends object>(
  merger: Merger,
  field: keyof Capture,
  places: Versions<Map<Place, T>>
): [Place, T][] {
  return [...new Set([...places.theirs.keys(), ...places.mine.keys()])].flatMap(
    (place): [Place, T][] => {
      const merged = merger.merge(
        VALUE,
        ['capture', field, place],
        mapVersions(places, each => each.get(place))
      );

      return merged ? [[place, merged as T]] : [];
    }
  );
}

function compareShots(a: Shot, b: Shot): number {
  return (
    Number(b.isWarmup) - Number(a.isWarmup) ||
    a.seriesNo - b.seriesNo ||
    a.index - b.index
  );
}

function statesStages({ capture }: Session): boolean {
  return [...unpackShots(capture.shots), ...(capture.totals ?? [])].some(
    ({ stage }) => stage !== undefined
  );
}

/** The form writes out the stages that a program may leave to the order of the course. That is no edit. */
function stateStages(session: Session): Capture {
  const { capture } = session;
  const counted = countShots(session);

  if ((counted.discipline?.stages.length ?? 1) === 1) {
    return capture;
  }

  const stages = new Map(
    counted.series.flat().map(({ place, stage }) => [place, stage])
  );
  const { series } = tallyScores(capture, counted);

  return {
    ...capture,
    shots: packShots(
      unpackShots(capture.shots).map((shot, place) => ({
        ...shot,
        stage: shot.stage ?? stages.get(place)
      }))
    ),
    ...(capture.totals &&
      capture.totalsBy !== 'session' && {
        totals: capture.totals.map((total, at) => ({
          stage: series[at]?.stage,
          ...total
        }))
      })
  };
}

/** For a typed or scanned session that both sides changed: shot by shot, and total by total. */
export function mergeCapture(
  merger: Merger,
  sessions: Versions<Session>
): unknown {
  const hasStages = Object.values(sessions).some(statesStages);
  const captures = mapVersions(sessions, session =>
    hasStages ? stateStages(session) : session.capture
  );
  const sheets = mapVersions(captures, toSheet);

  if (!canMergeByPlace(sheets)) {
    return merger.clash(['capture'], captures);
  }

  const shots = mergePlaces(
    merger,
    'shots',
    mapVersions(sheets, sheet => sheet.shots)
  ).map(([, shot]) => shot);
  const totals = mergePlaces(
    merger,
    'totals',
    mapVersions(sheets, sheet => sheet.totals)
  )
    .sort(([a], [b]) => a - b)
    .map(([seriesNo, total], at, all) =>
      sheets.mine.layout.totalsBy || seriesNo === (all[at - 1]?.[0] ?? 0) + 1
        ? total
        : { ...total, seriesNo }
    );

  return {
    ...merger.mergeFields(
      mapVersions(sheets, sheet => sheet.layout),
      (name, field) => merger.merge(VALUE, ['capture', name], field)
    ),
    shots: packShots(shots.sort(compareShots)),
    ...(totals.length > 0 && { totals })
  };
}
