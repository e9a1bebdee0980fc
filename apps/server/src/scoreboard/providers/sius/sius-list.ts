import { derivedId } from '@shooting/domain/schemas/derived-ids';
import { z } from 'zod';
import { ProviderError, type Exercise } from '../../provider';
import { looseText } from '../loose-fields';
import { findNamedDiscipline } from '../exercise-names';
import { parseExerciseStart } from '../provider-times';

/** Starts the id of a line that has none, so that it is reported and not dropped. */
export const NO_ID = 'no-id:';

const listSchema = z.object({ data: z.array(z.unknown()).nullable() });

const itemSchema = z.object({
  exerciseId: looseText(),
  exerciseName: looseText(),
  exerciseDate: looseText(),
  startTime: looseText(),
  totalString: looseText(),
  numberOfCompetitionShots: looseText(),
  comment: looseText(2000)
});

function readExercise(line: unknown, timeZone: string): Exercise {
  const item = itemSchema.safeParse(line).data ?? itemSchema.parse({});
  const { exerciseName, exerciseDate, startTime } = item;
  const shots = item.numberOfCompetitionShots;
  const identity = [exerciseName, exerciseDate, startTime];

  return {
    externalId: item.exerciseId || NO_ID + derivedId(...identity),
    name: exerciseName,
    disciplineCode: findNamedDiscipline(exerciseName),
    startedAt: parseExerciseStart(exerciseDate, startTime, timeZone) ?? null,
    scoredShots: /^\d{1,6}$/.test(shots) ? Number(shots) : null,
    comment: item.comment,
    version: JSON.stringify([...identity, item.totalString, shots])
  };
}

export function parseExerciseList(json: unknown, timeZone: string): Exercise[] {
  const list = listSchema.safeParse(json).data;

  if (!list) {
    throw new ProviderError('unreadable', 'The reply holds no list.');
  }

  return (list.data ?? []).map(line => readExercise(line, timeZone));
}
