import type { Licence } from '@shooting/domain/gear/gear-records';
import {
  F_GRADES,
  LICENCE_CLASSES
} from '@shooting/domain/schemas/licence.schema';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/records/form-screen';
import { FormGate } from '@/components/records/record-gate';
import { ChipRow } from '@/components/ui/chip';
import { CountFields } from '@/components/ui/count-fields';
import { DateField } from '@/components/ui/date-field';
import { FieldFrame } from '@/components/ui/field-frame';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { RuleLink } from '@/features/gear';
import { useLicenceForm } from '@/features/licences/hooks/use-licence-form';

const RULE_IDS = { F: 'licence-f', E: 'licence-e', D: 'licence-d' } as const;

function LicenceForm({
  licence,
  isRenewal
}: {
  licence: Licence | undefined;
  isRenewal: boolean;
}) {
  const { t } = useTranslation('licences');
  const form = useLicenceForm(licence, isRenewal);
  const { grade } = form.draft;
  const isF = form.draft.class === 'F';

  return (
    <FormScreen
      title={licence && !isRenewal ? t('edit') : undefined}
      form={form}
    >
      {isRenewal ? (
        <Text tone="muted">{t('renewHint')}</Text>
      ) : (
        <FieldFrame label={t('class')}>
          <Segments
            label={t('class')}
            options={LICENCE_CLASSES.map(value => ({ value, label: value }))}
            {...form.field('class')}
          />
        </FieldFrame>
      )}
      <TextField
        label={t('number')}
        autoCorrect={false}
        autoCapitalize="characters"
        {...form.field('number')}
      />
      <DateField label={t('issueDate')} {...form.field('issueDate')} />
      <DateField label={t('expiryDate')} {...form.field('expiryDate')} />
      {isF && (
        <FieldFrame label={t('grade.label')} optional className="gap-1">
          <ChipRow
            wrap
            label={t('grade.label')}
            options={F_GRADES.map(value => ({
              value,
              label: t(`grade.class${value}`)
            }))}
            value={grade}
            onChange={chosen =>
              form.update({ grade: chosen === grade ? null : chosen })
            }
          />
        </FieldFrame>
      )}
      <TextField
        label={t('maxFirearms')}
        optional
        inputMode="numeric"
        {...form.field('maxFirearms')}
      />
      <RuleLink id={RULE_IDS[form.draft.class]} />
      {isF && !isRenewal && (
        <>
          <TextField
            label={t('activity.months')}
            hint={t('activity.monthsHint')}
            optional
            inputMode="numeric"
            {...form.field('activityMonths')}
          />
          <RuleLink id="yearly-activity" />
        </>
      )}
      {isRenewal ? (
        <RuleLink id="renewal" />
      ) : (
        <Section title={t('limit.title')} className="mt-3">
          <Text variant="small" tone="muted">
            {t('limit.hint')}
          </Text>
          <CountFields
            fields={[
              {
                label: t('limit.purchaseLimit'),
                ...form.field('purchaseLimit')
              },
              { label: t('limit.period'), ...form.field('limitPeriodDays') }
            ]}
          />
          <RuleLink id="quota" />
        </Section>
      )}
    </FormScreen>
  );
}

export function LicenceFormScreen({
  id,
  isRenewal = false
}: {
  id?: string;
  isRenewal?: boolean;
}) {
  return (
    <FormGate kind="licences" id={id}>
      {licence => <LicenceForm licence={licence} isRenewal={isRenewal} />}
    </FormGate>
  );
}

export function LicenceRenewalScreen({ id }: { id: string }) {
  return <LicenceFormScreen id={id} isRenewal />;
}
