import type { Firearm } from '@shooting/domain/gear/gear-records';
import { listServiceStandings } from '@shooting/domain/gear/service-due';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountFields } from '@/components/ui/count-fields';
import { FoldedRows } from '@/components/ui/folded-rows';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { SheetForm } from '@/components/ui/sheet-form';
import { SuggestField } from '@/components/ui/suggest-field';
import { Text } from '@/components/ui/text';
import { ServiceRow } from '@/features/gear/components/service-row';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useIntervalForm } from '@/features/gear/hooks/use-interval-form';
import { useServiceKinds } from '@/features/gear/hooks/use-service-kinds';
import { useToday } from '@/lib/use-today';

interface EditorProps {
  firearm: Firearm;
  /** Undefined adds one. */
  place: number | undefined;
  onClose: () => void;
}

function IntervalEditor({ firearm, place, onClose }: EditorProps) {
  const { t } = useTranslation('gear');
  const kinds = useServiceKinds(null);
  const { form, remove } = useIntervalForm(firearm, place, onClose);

  return (
    <SheetForm form={form} onCancel={onClose} onDelete={remove}>
      <SuggestField
        label={t('service.kind')}
        suggestions={kinds}
        {...form.field('kind')}
      />
      <CountFields
        fields={[
          { label: t('interval.everyRounds'), ...form.field('everyRounds') },
          { label: t('interval.everyDays'), ...form.field('everyDays') }
        ]}
      />
      <Text variant="small" tone="muted">
        {t('interval.hint')}
      </Text>
    </SheetForm>
  );
}

export function ServiceIntervalsSection({ firearm }: { firearm: Firearm }) {
  const { t, index } = useGearText();
  const standings = listServiceStandings(index, firearm, useToday());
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
