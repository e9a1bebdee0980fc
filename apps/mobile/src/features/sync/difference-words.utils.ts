import { isFields } from '@shooting/domain/changes/field-tree';
import type {
  Capture,
  CardEntry,
  StatedTotal
} from '@shooting/domain/schemas/capture.schema';
import type { Data, Kind } from '@shooting/domain/schemas/kinds';
import { unpackShots } from '@shooting/domain/sessions/packed-shots';
import type { Shot } from '@shooting/domain/sessions/shot';
import { listShotKeys } from '@shooting/domain/sessions/shot-keys';
import type { Clash } from '@shooting/sync/store/record-editor';
import type { RecordStore } from '@shooting/sync/store/record-store';
import { groupBy } from 'es-toolkit/array';
import type { TFunction } from 'i18next';
import { describeRecord } from '@/features/sync/record-facts.utils';
import { currentDisciplineNames } from '@/lib/discipline-names';
import type { Formats } from '@/lib/format/formats';
import { joinFacts } from '@/lib/format/join-facts';

interface Context {
  t: TFunction<'changes'>;
  format: Formats;
  store: RecordStore;
}

const REFERENCES = new Map<string, Kind>([
  ['firearmId', 'firearms'],
  ['ammoProfileId', 'ammo'],
  ['ammoLotId', 'purchases'],
  ['licenceId', 'licences'],
  ['linkedSessionId', 'sessions'],
  ['intoId', 'sessions']
]);

/** The fields whose text is one of the app's own codes, not the user's. */
const CODED_FIELDS =
  /^(basis|chargedTo|firearmKind|kind|matchLevel|reason|scoring|shotRoles|status|timing|unit|via|weapon)$/;
const PLAIN_DATE = /^\d{4}-\d\d-\d\d$/;
const DATED_FIELDS = /^(date|day|since|from|to)$|Date$|At$/;

function findWord({ t }: Context, key: string): string | undefined {
  return t(key as 'notSet', { defaultValue: '' }) || undefined;
}

function describeShot({ t, format }: Context, shot: Shot): string {
  const { value, hasDecimal, isX, xMm, yMm } = shot;

  return joinFacts(
    format.number(value, hasDecimal ? 1 : 0),
    isX && t('innerTen'),
    xMm !== undefined &&
      yMm !== undefined &&
      `${format.length(xMm)} / ${format.length(yMm)}`
  );
}

function describeTotal({ t, format }: Context, stated: StatedTotal): string {
  return joinFacts(
    format.editable(stated.total),
    stated.innerTens !== undefined && `${stated.innerTens}x`,
    t('shots', { count: stated.shots })
  );
}

/** A line for each series or total. */
function describeCapture(context: Context, capture: Capture): string {
  const scored = unpackShots(capture.shots).filter(shot => !shot.isWarmup);
  const series = Object.values(groupBy(scored, shot => shot.seriesNo));

  return [
    ...series.map(shots =>
      shots.map(shot => context.format.editable(shot.value)).join(' ')
    ),
    ...(capture.totals ?? []).map(total => describeTotal(context, total))
  ].join('\n');
}

function describeNumber({ format }: Context, name: string, value: number) {
  if (name.endsWith('Cents')) {
    return format.money(value);
  }

  if (name === 'pricePerRound') {
    return format.money(value * 100, 4);
  }

  if (name === 'velocityMs') {
    return format.speed(value);
  }

  return Number.isInteger(value)
    ? format.number(value)
    : format.editable(value);
}

function describeText(context: Context, name: string, text: string): string {
  const { t, format, store } = context;
  const kind = REFERENCES.get(name);

  if (kind) {
    const record = store.get(kind, text);

    return record ? describeRecord(kind, record, format) : t('record.deleted');
  }

  if (name === 'disciplineCode') {
    return currentDisciplineNames().discipline(text);
  }

  if (DATED_FIELDS.test(name) && !Number.isNaN(Date.parse(text))) {
    return PLAIN_DATE.test(text) ? format.day(text) : format.dateTime(text);
  }

  if (name === 'face' || name === 'code') {
    return (
      findWord(context, `${name === 'face' ? 'face' : 'stage'}.${text}`) ?? text
    );
  }

  return (
    (CODED_FIELDS.test(name) && findWord(context, `value.${text}`)) ||
    (name === 'chargedTo' ? t('value.permit') : text)
  );
}

function describeValue(context: Context, name: string, value: unknown): string {
  const { t } = context;

  if (typeof value === 'boolean') {
    return t(value ? 'yes' : 'no');
  }

  if (typeof value === 'number') {
    return describeNumber(context, name, value);
  }

  if (typeof value === 'string') {
    return describeText(context, name, value);
  }

  if (Array.isArray(value)) {
    return value.map(item => describeValue(context, name, item)).join('; ');
  }

  if (!isFields(value)) {
    return /^is[A-Z]/.test(name) ? t('no') : '';
  }

  switch (name) {
    case 'capture':
      return describeCapture(context, value as Capture);
    case 'shots':
      return describeShot(context, value as unknown as Shot);
    case 'totals':
      return describeTotal(context, value as StatedTotal);
    case 'cards':
      return t('shots', { count: (value as CardEntry).shots });
    default:
      return Object.entries(value)
        .filter(([inner]) => inner !== 'id')
        .map(([inner, part]) =>
          [
            findWord(context, `field.${inner}`),
            describeValue(context, inner, part)
          ]
            .filter(Boolean)
            .join(': ')
        )
        .join('\n');
  }
}

function describePlace(context: Context, difference: Clash): string {
  const { t, store } = context;
  const { path, id, mine, theirs } = difference;
  const [field, part, place] = path;

  if (field === 'capture' && part === 'shots') {
    const { seriesNo, index, isWarmup } = (mine ?? theirs) as Shot;

    return t(isWarmup ? 'warmupShot' : 'shot', { seriesNo, index });
  }

  if (field === 'capture' && part === 'totals') {
    return t('total', { number: place });
  }

  if (field === 'shotRoles' && part !== undefined) {
    const session = store.get('sessions', id);
    const at = session ? listShotKeys(session).indexOf(String(part)) : -1;

    return at < 0 ? t('field.shotRoles') : t('firedShot', { number: at + 1 });
  }

  return path
    .map(step =>
      typeof step === 'number'
        ? String(step + 1)
        : (findWord(context, `field.${step}`) ?? t('otherDetail'))
    )
    .join(' · ');
}

/** What differs, and its two values, in the user's words. */
export function describeDifference(difference: Clash, context: Context) {
  const { t, format } = context;
  const { kind, path } = difference;
  const name = String(
    path[0] === 'capture'
      ? (path[1] ?? path[0])
      : path[0] === 'shotRoles'
        ? path[0]
        : path.filter(step => typeof step === 'string').at(-1)
  );

  function describeSide(value: unknown): string {
    if (path.length > 0) {
      return describeValue(context, name, value) || t('notSet');
    }

    return value
      ? describeRecord(kind, value as Data<Kind>, format)
      : t('record.deleted');
  }

  return {
    label: path.length > 0 ? describePlace(context, difference) : t('whole'),
    mine: describeSide(difference.mine),
    theirs: describeSide(difference.theirs)
  };
}
