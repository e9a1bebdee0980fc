import type { Licence } from '@shooting/domain/gear/gear-records';
import type { Limit } from '@shooting/domain/schemas/licence.schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/ui/chip';
import { CountFields } from '@/components/ui/count-fields';
import { FieldFrame } from '@/components/ui/field-frame';
import { SheetForm } from '@/components/ui/sheet-form';
import { RuleLink } from '@/features/gear';
import { CalibreScopeFields } from '@/features/licences/components/calibre-scope-fields';
import { useLimitForm } from '@/features/licences/hooks/use-limit-form';
import { useLimitWrites } from '@/features/licences/hooks/use-limit-writes';
import { attempt } from '@/lib/actions';

const BASES = ['calendar-year', 'trailing', 'stock'] as const;

interface Props {
  licence: Licence;
  limit: Limit | undefined;
  onClose: () => void;
}

export function LimitEditor({ licence, limit, onClose }: Props) {
  const { t } = useTranslation('licences');
  const [opened] = useState(licence);
  const replace = useLimitWrites(opened);
  const save = (next?: Limit) => replace(limit, next).then(onClose);
  const { form, scopes } = useLimitForm(licence, limit, save);
  const { basis } = form.draft;

  return (
    <SheetForm
      form={form}
      onCancel={onClose}
      onDelete={limit && (() => attempt(save))}
    >
      <FieldFrame label={t('limit.countedBy')} className="gap-1">
        <ChipRow
          wrap
          label={t('limit.countedBy')}
          options={BASES.map(value => ({
            value,
            label: t(`limit.basis.${value}`)
          }))}
          {...form.field('basis')}
        />
      </FieldFrame>
      <FieldFrame label={t('limit.appliesTo')} className="gap-1">
        <ChipRow
          wrap
          label={t('limit.appliesTo')}
          options={scopes}
          {...form.field('scope')}
        />
      </FieldFrame>
      <CountFields
        fields={[
          { label: t('limit.quantity'), ...form.field('quantity') },
          basis === 'trailing' && {
            label: t('limit.period'),
            ...form.field('days')
          }
        ]}
      />
      <RuleLink id={basis === 'stock' ? 'holding' : 'quota'} />
      <CalibreScopeFields
        calibre={form.field('calibre')}
        excepts={form.field('exceptsCalibre')}
      />
    </SheetForm>
  );
}
