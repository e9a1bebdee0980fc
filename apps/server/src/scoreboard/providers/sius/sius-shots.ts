import { LIMITS } from '@shooting/domain/limits';
import { TOO_MANY_SHOTS } from '@shooting/domain/schemas/capture.schema';
import type { Shot } from '@shooting/domain/sessions/shot';
import { z } from 'zod';
import { ProviderError } from '../../provider';
import { looseList, looseText, toPosition } from '../loose-fields';
import { numberStages } from '../exercise-names';
import { parseInstant } from '../provider-times';

const SCORE = /^(10|\d)(?:[.,](\d)0*)?\s*([x*])?$/i;
const COORDINATES = /^([+-]?\d+(?:\.\d+)?)\s*\/\s*([+-]?\d+(?:\.\d+)?)$/;

const flag = z.boolean().catch(false);

const shotSchema = z.object({
  shotNumber: z.number().catch(0),
  coordinates: looseText(),
  timeStamp: looseText(),
  score: looseText(),
  scores: z.array(looseText()).catch([]),
  innerTen: flag,
  miss: flag
});

const groupsSchema = looseList(
  z.object({ shots: looseList(shotSchema) }).nullable()
).transform(groups =>
  groups.flatMap(group => (group?.shots.length ? [group.shots] : []))
);

const stageSchema = z.object({
  stageName: looseText(),
  sightingShots: groupsSchema,
  competitionGroups: groupsSchema
});

const replySchema = stageSchema.extend({
  type: looseText(),
  stageResults: looseList(stageSchema.nullable())
});

type SiusShot = z.infer<typeof shotSchema>;

function readScore(shot: SiusShot): Pick<Shot, 'value' | 'hasDecimal' | 'isX'> {
  const marks = [...shot.scores, shot.score].flatMap(text => {
    const [, ring, tenth, innerMark] = SCORE.exec(text) ?? [];

    return ring ? { ring: Number(ring), tenth, isX: Boolean(innerMark) } : [];
  });
  // The whole ring is the one that counts, should a penalty have made the two differ.
  const { ring = shot.miss ? 0 : undefined } =
    marks.find(({ tenth }) => !tenth) ?? marks[0] ?? {};
  const tenth = marks.find(mark => mark.ring === ring && mark.tenth)?.tenth;

  if (ring === undefined) {
    throw new ProviderError(
      'unreadable',
      'A shot has no score from 0 to 10.9.'
    );
  }

  return {
    value: (ring * 10 + Number(tenth ?? 0)) / 10,
    hasDecimal: tenth !== undefined,
    isX: ring === 10 && (shot.innerTen || marks.some(({ isX }) => isX))
  };
}

function readPosition(
  shot: SiusShot,
  value: number
): Pick<Shot, 'xMm' | 'yMm'> {
  const [, xMm = NaN, yMm = NaN] =
    COORDINATES.exec(shot.coordinates.replaceAll(',', '.'))?.map(Number) ?? [];

  return shot.miss ? {} : toPosition(value, xMm, yMm);
}

/** Puts each sighter before the first scored shot that followed it. Each list keeps its own order. */
function mergeInFiringOrder(sighters: Shot[], scored: Shot[]): Shot[] {
  const waiting = [...sighters];
  const ordered: Shot[] = [];

  for (const shot of scored) {
    const later = waiting.findIndex(
      ({ firedAt = -Infinity }) => firedAt > (shot.firedAt ?? Infinity)
    );

    ordered.push(...waiting.splice(0, later < 0 ? Infinity : later), shot);
  }

  return [...ordered, ...waiting];
}

function readStages(json: unknown): z.infer<typeof stageSchema>[] {
  const reply = replySchema.safeParse(json).data;
  const stages = (
    reply?.stageResults.length ? reply.stageResults : [reply]
  ).filter(stage => stage != null);
  const shotCount = stages
    .flatMap(stage => [...stage.sightingShots, ...stage.competitionGroups])
    .flat().length;

  if (shotCount === 0 && !/^(single|multi)stage$/i.test(reply?.type ?? '')) {
    throw new ProviderError('unreadable', 'The reply holds no list of shots.');
  }

  if (shotCount > LIMITS.shotsPerSession) {
    throw new ProviderError('unreadable', TOO_MANY_SHOTS);
  }

  return stages;
}

/** A single- or multi-stage reply as shots with the device's own scores. */
export function parseShotReply(
  json: unknown,
  exerciseName: string,
  timeZone: string
): Shot[] {
  const stages = readStages(json);
  const stageNumbers = numberStages(
    stages.map(({ stageName }) => stageName),
    exerciseName
  );
  const seriesSoFar = { sighters: 0, scored: 0 };

  return stages.flatMap(({ sightingShots, competitionGroups }, place) => {
    const readGroups = (groups: SiusShot[][], list: keyof typeof seriesSoFar) =>
      groups.flatMap(group => {
        const seriesNo = ++seriesSoFar[list];

        if (group.every(({ shotNumber }) => shotNumber > 0)) {
          group.sort((a, b) => a.shotNumber - b.shotNumber);
        }

        return group.map((shot, at): Shot => {
          const score = readScore(shot);

          return {
            seriesNo,
            index: at + 1,
            ...score,
            ...readPosition(shot, score.value),
            isWarmup: list === 'sighters',
            stage: stageNumbers[place],
            firedAt: parseInstant(shot.timeStamp, timeZone)
          };
        });
      });

    return mergeInFiringOrder(
      readGroups(sightingShots, 'sighters'),
      readGroups(competitionGroups, 'scored')
    );
  });
}
