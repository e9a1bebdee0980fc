import { getSessionDiscipline } from '../disciplines/catalogue';
import { getGoalCourse } from '../progress/goals';
import type { OwnDiscipline } from '../schemas/discipline.schema';
import { goalSchema } from '../schemas/goal.schema';
import { InvalidRecordError, type Data } from '../schemas/kinds';
import { SESSION_SHAPE } from './public-session';
import { plainShape, type Fields, type PublicShape } from './public-shape';

const plain = plainShape(goalSchema);

/** Refuses a goal that no screen would show, or that no session could reach. */
export const GOAL_SHAPE: PublicShape<Fields> = {
  ...plain,
  findReference: sent => SESSION_SHAPE.findReference?.(sent),
  toStored(sent, stored, timeZone, named) {
    const goal = plain.toStored(sent, stored, timeZone) as Data<'goals'>;
    const { disciplineCode, total } = goal;
    const discipline = getSessionDiscipline({
      disciplineCode,
      ownDiscipline: named as OwnDiscipline | undefined
    });

    if (!discipline && disciplineCode !== stored?.disciplineCode) {
      throw new InvalidRecordError('disciplineCode: Unknown discipline.');
    }

    const maxTotal = discipline
      ? getGoalCourse(goal, discipline).maxTotal
      : Infinity;

    if (total > maxTotal) {
      throw new InvalidRecordError(
        `total: This course gives ${maxTotal} at most.`
      );
    }

    return goal;
  }
};
