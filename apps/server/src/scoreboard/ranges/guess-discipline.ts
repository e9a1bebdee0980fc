import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { getFace, type FaceCode } from '@shooting/domain/disciplines/faces';
import { scorePosition } from '@shooting/domain/scoring/score-position';
import { hasPosition } from '@shooting/domain/sessions/shot';
import { findNamedDiscipline } from '../providers/exercise-names';
import { listShots, type LaneCard, type LaneSeries } from './lane-card';

const AIR_FACES = ['10m-air-rifle', '10m-air-pistol'] as const;

type AirFace = (typeof AIR_FACES)[number];

const PELLET_MM = 4.5;
const FINAL_SHOTS = 24;
const MIN_SHOTS_TO_DOUBT_FACE = 3;
const MIN_CENTRE_FIRE_MM = 7;

function fitsFace(face: AirFace, series: readonly LaneSeries[]): boolean {
  const hits = listShots(series).filter(hasPosition);
  const fitting = hits.filter(
    hit =>
      Math.abs(scorePosition(getFace(face), PELLET_MM, hit).value - hit.value) <
      0.15
  );

  return (
    hits.length >= MIN_SHOTS_TO_DOUBT_FACE &&
    fitting.length >= 0.8 * hits.length
  );
}

/** A range can name the wrong face, which its own scores then give away. */
function checkAirFace(named: AirFace, series: readonly LaneSeries[]): AirFace {
  return [named, ...AIR_FACES].find(face => fitsFace(face, series)) ?? named;
}

/** Null where the faces and the title leave a doubt, as in national programmes. The user is then asked. */
export function guessDiscipline({
  title,
  plannedShots,
  series
}: LaneCard): DisciplineCode | null {
  const uses = (code: FaceCode) => series.some(({ face }) => face === code);
  const gaugeMm = series[0]?.gaugeMm ?? PELLET_MM;
  const named = AIR_FACES.find(uses);

  if (named && gaugeMm <= PELLET_MM) {
    const face = checkAirFace(named, series);

    return plannedShots === FINAL_SHOTS && /final/i.test(title)
      ? `${face}-final`
      : face;
  }

  if (plannedShots === 60 && uses('25m-precision') && uses('25m-rapid')) {
    return gaugeMm >= MIN_CENTRE_FIRE_MM ? '25m-centre-fire' : '25m-pistol';
  }

  return findNamedDiscipline(title);
}
