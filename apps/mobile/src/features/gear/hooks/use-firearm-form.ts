import { isPellet } from '@shooting/domain/gear/calibres';
import type { Firearm } from '@shooting/domain/gear/gear-records';
import {
  firearmSchema,
  type ClickValue
} from '@shooting/domain/schemas/firearm.schema';
import { checkAgainst } from '@/lib/forms/form-check';
import { fieldText, readFields } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { useRecordWrites } from '@/lib/records/use-record-writes';

/** Neither a click nor its distance has thousands, so "1.047" is a decimal. */
const LARGEST_CLICK_FIGURE = 999;

function toDraft(firearm: Firearm | undefined) {
  const click = firearm?.clickValue;

  return {
    name: firearm?.name ?? '',
    calibre: firearm?.calibre ?? '',
    type: firearm?.type ?? '',
    // Undefined follows the suggestion, and null is a chosen "none".
    licenceId: firearm && (firearm.licenceId ?? null),
    purchaseDate: firearm?.purchaseDate ?? '',
    openingRoundCount: fieldText(firearm?.openingRoundCount),
    openingCountDate: firearm?.openingCountDate ?? '',
    unit: (click?.unit ?? null) as ClickValue['unit'] | null,
    horizontal: fieldText(click?.horizontal),
    vertical:
      click?.vertical === click?.horizontal ? '' : fieldText(click?.vertical),
    atDistanceM: fieldText(click?.unit === 'mm' ? click.atDistanceM : undefined)
  };
}

function check(draft: ReturnType<typeof toDraft>) {
  const fields = readFields(draft);
  const figure = (name: 'horizontal' | 'vertical' | 'atDistanceM') =>
    fields.decimal(name, LARGEST_CLICK_FIGURE);
  const click = checkAgainst(
    firearmSchema.shape.clickValue,
    draft.unit
      ? {
          unit: draft.unit,
          horizontal: figure('horizontal'),
          vertical: figure('vertical') ?? figure('horizontal'),
          atDistanceM: draft.unit === 'mm' ? figure('atDistanceM') : undefined
        }
      : undefined
  );
  const clickErrors = 'errors' in click ? click.errors : {};
  const candidate = {
    name: fields.text('name'),
    calibre: draft.calibre.trim(),
    type: draft.type.trim(),
    licenceId: draft.licenceId ?? undefined,
    purchaseDate: fields.text('purchaseDate'),
    openingRoundCount: fields.whole('openingRoundCount'),
    openingCountDate: fields.text('openingCountDate'),
    clickValue: 'value' in click ? click.value : undefined
  };

  return checkAgainst(firearmSchema, candidate, {
    ...clickErrors,
    // An empty vertical click copies the horizontal one, whose error says enough.
    vertical: fields.text('vertical') && clickErrors.vertical,
    ...fields.errors
  });
}

/** `usualLicenceId` is suggested for a new firearm that takes cartridges. */
export function useFirearmForm(
  firearm: Firearm | undefined,
  onSaved: (id: string) => void,
  usualLicenceId?: string
) {
  const writes = useRecordWrites('firearms');

  function licenceOf({ licenceId, calibre }: ReturnType<typeof toDraft>) {
    const takesCartridges = calibre.trim() !== '' && !isPellet(calibre);

    return (
      (licenceId === undefined && takesCartridges
        ? usualLicenceId
        : licenceId) ?? null
    );
  }

  const form = useForm({
    initial: toDraft(firearm),
    check: draft => check({ ...draft, licenceId: licenceOf(draft) }),
    onSubmit: async value => onSaved(await writes.save(firearm, value))
  });

  return { ...form, licenceId: licenceOf(form.draft) };
}
