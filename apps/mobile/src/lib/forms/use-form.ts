import { isSameJson } from '@shooting/domain/json';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnack } from '@/components/ui/snackbar.store';
import { useAttempt } from '@/lib/actions';
import type { FormCheck, FormErrors } from '@/lib/forms/form-check';
import { useLeaveGuard } from '@/lib/forms/use-leave-guard';

interface Options<Draft, Value> {
  /** List the keys in the order of the fields: the first error is scrolled to. */
  initial: Draft;
  check: (draft: Draft) => FormCheck<Draft, Value>;
  /**
   * Saves, and may navigate away. If it throws, a snackbar shows and the draft
   * stays. It can also put errors beside fields by calling `refuse`.
   */
  onSubmit: (
    value: Value,
    refuse: (errors: FormErrors<Draft>) => void
  ) => unknown;
  /** False where leaving needs no question, as on Sign-in. */
  guard?: boolean;
}

/** Spread `form.field('name')` onto a text, select or date field, or a switch. */
export function useForm<Draft extends object, Value>({
  initial,
  check,
  onSubmit,
  guard = true
}: Options<Draft, Value>) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initial);
  const [untouched] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const [refused, setRefused] = useState<FormErrors<Draft>>({});
  const [spotlight, setSpotlight] = useState<{
    name?: keyof Draft;
    round: number;
  }>({ round: 0 });
  const { run, busy } = useAttempt();
  const dirty = !isSameJson(draft, untouched);
  const allowLeaving = useLeaveGuard(guard && dirty);

  const checked = submitted ? check(draft) : undefined;
  const errors = checked && 'errors' in checked ? checked.errors : refused;

  function update(changes: Partial<Draft>) {
    setDraft(current => ({ ...current, ...changes }));
    setRefused({});
    allowLeaving(false);
  }

  function pointAt(found: FormErrors<Draft>) {
    const name = (Object.keys(draft) as (keyof Draft)[]).find(
      key => found[key] !== undefined
    );
    setSpotlight(({ round }) => ({ name, round: round + 1 }));

    // An error that belongs to no field must still be seen.
    if (name === undefined) {
      const [message = t('invalid.value')] = Object.values<string | undefined>(
        found
      );
      showSnack({ tone: 'danger', message });
    }
  }

  function refuse(found: FormErrors<Draft>) {
    allowLeaving(false);
    setRefused(found);
    pointAt(found);
  }

  async function submit() {
    const result = check(draft);
    setSubmitted(true);

    if ('errors' in result) {
      pointAt(result.errors);

      return;
    }

    await run(async () => {
      allowLeaving(true);
      await onSubmit(result.value, refuse);
    }, t('failure.save'));
    allowLeaving(false);
  }

  function field<Name extends keyof Draft>(name: Name) {
    return {
      value: draft[name],
      onChange: (value: Draft[Name]) => {
        const changes: Partial<Draft> = {};
        changes[name] = value;
        update(changes);
      },
      error: errors[name],
      attention: spotlight.name === name ? spotlight.round : undefined
    };
  }

  return { draft, update, field, errors, submit, busy, dirty, allowLeaving };
}
