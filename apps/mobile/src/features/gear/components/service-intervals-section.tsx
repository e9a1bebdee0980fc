import type { Firearm } from '@shooting/domain/gear/gear-book';
import { serviceStandings } from '@shooting/domain/gear/service-due';
import {
  serviceIntervalSchema,
  type ServiceInterval
} from '@shooting/domain/schemas/firearm.schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FormFooter } from '@/components/ui/form-footer';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { FoldedRows } from '@/features/gear/components/folded-rows';
import { ServiceRow } from '@/features/gear/components/service-row';
import { SuggestField } from '@/features/gear/components/suggest-field';
import { withItem } from '@/features/gear/gear.utils';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useGearWrites } from '@/features/gear/hooks/use-gear-writes';
import { useServiceKinds } from '@/features/gear/hooks/use-service-kinds';
import { attempt } from '@/lib/actions';
import { checkAgainst } from '@/lib/forms/form-check';
import { readFields, fieldText } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { useToday } from '@/lib/use-today';

interface EditorProps {
  firearm: Firearm;
  /** Undefined adds one. */
  place: number | undefined;
  onClose: () => void;
}

function IntervalEditor({ firearm, place, onClose }: EditorProps) {
  const { t } = useTranslation('gear');
  const today = useToday();
  const kinds = useServiceKinds(null);
  const writes = useGearWrites('firearms');
  const edited = firearm.serviceIntervals?.[place ?? -1];

  async function save(interval?: ServiceInterval) {
    await writes.change(
      firearm.id,
      { serviceIntervals: withItem(firearm.serviceIntervals, place, interval) },
      t(interval ? 'record.saved' : 'record.deleted')
    );
    onClose();
  }

  const form = useForm({
    initial: {
      kind: edited?.kind ?? '',
      everyRounds: fieldText(edited?.everyRounds),
      everyDays: fieldText(edited?.everyDays)
    },
    check: draft => {
      const fields = readFields(draft);
      const candidate = {
        kind: fields.text('kind'),
        everyRounds: fields.whole('everyRounds'),
        everyDays: fields.whole('everyDays'),
        since: edited?.since ?? today
      };
      const isEmpty = !fields.text('everyRounds') && !fields.text('everyDays');

      return checkAgainst(serviceIntervalSchema, candidate, {
        everyRounds: isEmpty ? t('interval.needsOne') : undefined,
        ...fields.errors
      });
    },
    onSubmit: value => save(value)
  });

  return (
    <>
      <SuggestField
        label={t('service.kind')}
        suggestions={kinds}
        {...form.field('kind')}
      />
      <View className="flex-row gap-3">
        <TextField
          label={t('interval.everyRounds')}
          inputMode="numeric"
          className="flex-1"
          {...form.field('everyRounds')}
        />
        <TextField
          label={t('interval.everyDays')}
          inputMode="numeric"
          className="flex-1"
          {...form.field('everyDays')}
        />
      </View>
      <Text variant="small" tone="muted">
        {t('interval.hint')}
      </Text>
      {edited && (
        <Button
          variant="danger"
          label={t('action.delete')}
          onPress={() => attempt(() => save())}
        />
      )}
      <FormFooter onCancel={onClose} onSave={form.submit} busy={form.busy} />
    </>
  );
}

export function ServiceIntervalsSection({ firearm }: { firearm: Firearm }) {
  const { t, book } = useGearText();
  const standings = serviceStandings(book, firearm, useToday());
  const [editing, setEditing] = useState<{ place?: number }>();
  const close = () => setEditing(undefined);

  return (
    <Section
      title={t('interval.title')}
      action={{ label: t('interval.add'), onPress: () => setEditing({}) }}
    >
      <FoldedRows items={standings} empty={t('interval.empty')}>
        {(standing, place) => (
          <ServiceRow
            key={place}
            standing={standing}
            onPress={() => setEditing({ place })}
          />
        )}
      </FoldedRows>
      <Sheet
        open={editing !== undefined}
        onClose={close}
        title={t('interval.one')}
      >
        <IntervalEditor
          firearm={firearm}
          place={editing?.place}
          onClose={close}
        />
      </Sheet>
    </Section>
  );
}
