import type { OwnDiscipline } from '../schemas/discipline.schema';

/** A past session's copy, with the faces that it lacked. No shot's value depends on them. */
export function withFacesMeasuredLater(
  copy: OwnDiscipline,
  current: OwnDiscipline
): OwnDiscipline {
  return copy.maxRing === current.maxRing &&
    copy.stages.length === current.stages.length
    ? {
        ...copy,
        stages: copy.stages.map((stage, at) => ({
          ...stage,
          face: stage.face ?? current.stages[at]?.face
        }))
      }
    : copy;
}
