import {
  MAX_STAGES,
  SCORING_MODES
} from '@shooting/domain/disciplines/disciplines';
import type { Entity } from '@shooting/domain/schemas/kinds';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/records/form-screen';
import { FormGate } from '@/components/records/record-gate';
import { HeaderMenu } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Segments } from '@/components/ui/segments';
import { SideBySide } from '@/components/ui/side-by-side';
import { TextField } from '@/components/ui/text-field';
import { StageSection } from '@/features/disciplines/components/stage-section';
import { toStageDraft } from '@/features/disciplines/discipline-form.domain';
import {
  useDisciplineForm,
  useIsDisciplineInUse
} from '@/features/disciplines/hooks/use-discipline-form';
import { useRecordMenu } from '@/lib/records/use-record-menu';

const WEAPONS = ['pistol', 'rifle'] as const;

function DisciplineMenu({ record }: { record: Entity<'disciplines'> }) {
  const actions = useRecordMenu(
    'disciplines',
    record,
    useIsDisciplineInUse(record.id)
  );

  return <HeaderMenu title={record.name} actions={actions} />;
}

function DisciplineFields({
  edited,
  from
}: {
  edited?: Entity<'disciplines'>;
  from?: string;
}) {
  const { t } = useTranslation('disciplines');
  const form = useDisciplineForm(edited, from);
  const stageCount = Number(form.draft.stageCount);
  const { isByCard, stages } = form.source;

  const addStage = () =>
    form.update({
      stageCount: String(stageCount + 1),
      ...toStageDraft(
        {
          seriesCount: 1,
          timing: 'match-clock',
          ...stages.at(-1),
          name: t('stageNumber', { number: stageCount + 1 })
        },
        stageCount
      )
    });

  return (
    <FormScreen title={edited && t('edit')} form={form}>
      {edited && <DisciplineMenu record={edited} />}
      {edited && <Notice tone="neutral" message={t('keepsScores')} />}
      <TextField {...form.field('name')} label={t('name')} />
      <Segments
        {...form.field('weapon')}
        label={t('weapon')}
        options={WEAPONS.map(value => ({ value, label: t(value) }))}
      />
      <SideBySide stacks>
        <TextField
          {...form.field('distanceM')}
          label={t('distance')}
          unit="m"
          inputMode="decimal"
        />
        <TextField
          {...form.field('gaugeMm')}
          label={t('calibre')}
          unit="mm"
          inputMode="decimal"
        />
      </SideBySide>
      <SideBySide stacks>
        <TextField
          {...form.field('maxRing')}
          label={t('maxRing')}
          inputMode="numeric"
        />
        <TextField
          {...form.field('shotsPerSeries')}
          label={t(isByCard ? 'shotsPerCard' : 'shotsPerSeries')}
          inputMode="numeric"
        />
      </SideBySide>
      <Segments
        {...form.field('scoring')}
        label={t('scoring')}
        options={SCORING_MODES.map(value => ({ value, label: t(value) }))}
      />
      <TextField
        {...form.field('matchTimeMin')}
        label={t(isByCard ? 'cardTime' : 'matchTime')}
        unit="min"
        inputMode="numeric"
        optional
      />
      {Array.from({ length: stageCount }, (_, at) => (
        <StageSection key={at} {...{ form, at }} />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('addStage')}
        disabled={stageCount >= MAX_STAGES}
        onPress={addStage}
      />
      {stageCount > 1 && (
        <Button
          variant="ghost"
          icon={Minus}
          label={t('removeStage')}
          onPress={() => form.update({ stageCount: String(stageCount - 1) })}
        />
      )}
    </FormScreen>
  );
}

export function DisciplineFormScreen({
  id,
  from
}: {
  id?: string;
  from?: string;
}) {
  return (
    <FormGate kind="disciplines" id={id}>
      {edited => <DisciplineFields {...{ edited, from }} />}
    </FormGate>
  );
}
