import type { Licence } from '@shooting/domain/gear/gear-records';
import { LICENCE_CLASSES } from '@shooting/domain/schemas/licence.schema';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/records/form-screen';
import { FormGate } from '@/components/records/record-gate';
import { CountFields } from '@/components/ui/count-fields';
import { DateField } from '@/components/ui/date-field';
import { FieldFrame } from '@/components/ui/field-frame';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { ExtraLimitsField } from '@/features/licences/components/extra-limits-field';
import { useLicenceForm } from '@/features/licences/hooks/use-licence-form';

function LicenceForm({
  licence,
  isRenewal
}: {
  licence: Licence | undefined;
  isRenewal: boolean;
}) {
  const { t } = useTranslation('licences');
  const form = useLicenceForm(licence, isRenewal);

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
      {!isRenewal && (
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
          <ExtraLimitsField {...form.field('extraLimits')} />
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
