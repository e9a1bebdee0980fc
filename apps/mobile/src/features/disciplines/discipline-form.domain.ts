import { FACE_CODES } from '@shooting/domain/disciplines/faces';
import {
  disciplineSchema,
  type OwnDiscipline
} from '@shooting/domain/schemas/discipline.schema';
import { range } from 'es-toolkit/math';
import { describeIssue, type FormCheck } from '@/lib/forms/form-check';
import { fieldText, readFields } from '@/lib/forms/read-fields';
import { i18n } from '@/locales/i18n';

/** Every field as typed, under its path in the record, such as `stages.0.seriesCount`. */
export type DisciplineDraft = Record<string, string>;

type OwnStage = OwnDiscipline['stages'][number];
type Fields = ReturnType<typeof readFields<DisciplineDraft>>;

export const MAX_RINGS = 10;
const MAX_GAUGE_MM = 25;

export const toRingField = (at: number) => `face.ringDiametersMm.${at}`;

export function toStageDraft(stage: OwnStage, at: number): DisciplineDraft {
  const { face = '', timing } = stage;
  const rings = typeof face === 'object' ? face : undefined;
  const fields = {
    name: stage.name ?? '',
    seriesCount: String(stage.seriesCount),
    clock: typeof timing === 'string' ? timing : 'seconds',
    timing:
      typeof timing === 'string'
        ? ''
        : (new Set(timing).size === 1 ? timing.slice(0, 1) : timing).join(' '),
    face: typeof face === 'string' ? face : 'measured',
    'face.innerDiameterMm': fieldText(rings?.innerDiameterMm),
    ...Object.fromEntries(
      range(MAX_RINGS).map(ring => [
        toRingField(ring),
        fieldText(rings?.ringDiametersMm[ring])
      ])
    ),
    'face.blackDiameterMm': fieldText(rings?.blackDiameterMm)
  };

  return Object.fromEntries(
    Object.entries(fields).map(([name, text]) => [`stages.${at}.${name}`, text])
  );
}

export function toDisciplineDraft(own: OwnDiscipline): DisciplineDraft {
  return Object.assign(
    {
      name: own.name,
      weapon: own.weapon,
      distanceM: fieldText(own.distanceM),
      gaugeMm: fieldText(own.gaugeMm),
      maxRing: String(own.maxRing),
      shotsPerSeries: String(own.shotsPerSeries),
      scoring: own.scoring,
      matchTimeMin: fieldText(own.matchTimeMin),
      stageCount: String(own.stages.length)
    },
    ...own.stages.map(toStageDraft)
  );
}

function readRings(fields: Fields, prefix: string, maxRing: number) {
  const typed = range(Math.min(maxRing, MAX_RINGS)).map(at =>
    fields.decimal(prefix + toRingField(at))
  );
  const rings = typed.filter(ring => ring !== undefined);

  range(Math.max(1, rings.length)).forEach(at => {
    const ring = typed[at];

    if (ring === undefined || ring <= (typed[at - 1] ?? 0)) {
      fields.errors[prefix + toRingField(at)] ??= i18n.t(
        ring === undefined ? 'invalid.required' : 'widerRing',
        { ns: 'disciplines' }
      );
    }
  });

  return {
    ringDiametersMm: rings,
    innerDiameterMm: fields.decimal(`${prefix}face.innerDiameterMm`),
    blackDiameterMm: fields.decimal(`${prefix}face.blackDiameterMm`)
  };
}

/** One time serves every series. */
function readSeconds(
  fields: Fields,
  name: string,
  seriesCount: number
): number[] {
  const seconds = (fields.text(name) ?? '')
    .split(/[\s,;/]+/)
    .filter(Boolean)
    .map(Number);

  if (
    ![1, seriesCount].includes(seconds.length) ||
    !seconds.every(each => Number.isInteger(each) && each > 0)
  ) {
    fields.errors[name] = i18n.t('secondsInvalid', { ns: 'disciplines' });
  }

  return range(Math.min(seriesCount, 1000)).map(
    at => seconds[at] ?? seconds[0] ?? 1
  );
}

/** `source` gives what the form does not show. */
export function checkDisciplineDraft(
  draft: DisciplineDraft,
  source: OwnDiscipline
): FormCheck<DisciplineDraft, OwnDiscipline> {
  const fields = readFields(draft);
  const maxRing = fields.whole('maxRing');

  function readStage(at: number) {
    const prefix = `stages.${at}.`;
    const seriesCount = fields.whole(`${prefix}seriesCount`);
    const clock = draft[`${prefix}clock`];
    const printed = FACE_CODES.find(code => code === draft[`${prefix}face`]);

    if (printed && maxRing !== MAX_RINGS) {
      fields.errors[`${prefix}face`] = i18n.t('faceCountsToTen', {
        ns: 'disciplines'
      });
    }

    return {
      ...source.stages[at],
      name: fields.text(`${prefix}name`),
      seriesCount,
      timing:
        clock === 'seconds'
          ? readSeconds(fields, `${prefix}timing`, seriesCount ?? 1)
          : clock,
      face:
        draft[`${prefix}face`] === 'measured'
          ? readRings(fields, prefix, maxRing ?? MAX_RINGS)
          : printed
    };
  }

  const { data, error } = disciplineSchema.safeParse(
    {
      ...source,
      name: fields.text('name'),
      weapon: draft.weapon,
      distanceM: fields.decimal('distanceM'),
      gaugeMm: fields.decimal('gaugeMm', MAX_GAUGE_MM),
      maxRing,
      shotsPerSeries: fields.whole('shotsPerSeries'),
      scoring: draft.scoring,
      matchTimeMin: fields.whole('matchTimeMin'),
      stages: range(Number(draft.stageCount)).map(readStage)
    },
    { reportInput: true }
  );
  const { errors } = fields;

  for (const issue of error?.issues ?? []) {
    const name = issue.path.join('.');

    errors[name] ??=
      name === 'stages'
        ? i18n.t('tooManyShots', { ns: 'disciplines' })
        : describeIssue(issue);
  }

  return data && Object.keys(errors).length === 0
    ? { value: data }
    : { errors };
}
