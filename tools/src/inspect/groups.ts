import { readFile } from 'node:fs/promises';
import {
  fitEllipse,
  measureExtremeSpread,
  measureGroup
} from '@shooting/domain/analysis/group';
import { scorePotential } from '@shooting/domain/analysis/potential';
import { FACE_CODES, FACES } from '@shooting/domain/disciplines/faces';
import { LIMITS } from '@shooting/domain/limits';
import { TOO_MANY_SHOTS } from '@shooting/domain/schemas/capture.schema';
import { scorePosition } from '@shooting/domain/scoring/score-position';
import { sumShots } from '@shooting/domain/scoring/totals';
import { z } from 'zod';
import type { Inspector } from './inspector';

const groupSchema = z.object({
  name: z.string(),
  face: z.string().trim().toLowerCase().pipe(z.enum(FACE_CODES)),
  gaugeMm: z.number().positive(),
  shotsMm: z
    .array(z.tuple([z.number(), z.number()]))
    .max(LIMITS.shotsPerSession, TOO_MANY_SHOTS)
});

function listFigures({
  name,
  face: code,
  gaugeMm,
  shotsMm
}: z.infer<typeof groupSchema>) {
  const face = FACES[code];
  const shots = shotsMm.map(([xMm, yMm]) => ({
    xMm,
    yMm,
    ...scorePosition(face, gaugeMm, { xMm, yMm })
  }));
  const group = measureGroup(shots);
  const ellipse = group && fitEllipse(group);

  return {
    name,
    centreMm: group && [group.centre.xMm, group.centre.yMm],
    meanRadiusMm: group?.meanRadiusMm ?? null,
    semiMajor2SigmaMm: ellipse?.semiMajorMm ?? null,
    semiMinor2SigmaMm: ellipse?.semiMinorMm ?? null,
    majorAxisDeg: ellipse?.majorAxisDeg ?? null,
    extremeSpreadMm: measureExtremeSpread(shots),
    total: sumShots(shots, 'whole'),
    potential:
      group &&
      scorePotential(shots, group.centre, { face, gaugeMm, scoring: 'whole' })
  };
}

export const inspectGroups: Inspector = async path => {
  const groups = z
    .array(groupSchema)
    .safeParse(JSON.parse(new TextDecoder().decode(await readFile(path))));

  if (groups.error) {
    throw new Error(`Not a list of groups.\n${z.prettifyError(groups.error)}`);
  }

  return groups.data.map(listFigures);
};
