import type { ChargePlan } from '@shooting/domain/licences/allowance';
import { ORDINARY_QUOTA } from '@shooting/domain/licences/quota-ledger';
import { ChipRow } from '@/components/ui/chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { RuleLink } from '@/features/gear/components/rule-link';
import { AT_RANGE } from '@/features/gear/gear.constants';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';

interface Props {
  plan: ChargePlan;
  onChange: (charge: string) => void;
}

export function ChargeField({ plan, onChange }: Props) {
  const { t, permitName } = useLicenceText();
  const { permits, charge = AT_RANGE } = plan;
  const isAtRange = charge === AT_RANGE;

  return (
    <>
      <FieldFrame
        label={t('charge.label')}
        hint={isAtRange ? t('charge.rangeHint') : undefined}
        className="gap-1"
      >
        <ChipRow
          wrap
          label={t('charge.label')}
          options={[
            ...permits.map(permit => ({
              value: permit.id,
              label: permits.length > 1 ? permitName(permit) : t('permit.one')
            })),
            { value: ORDINARY_QUOTA, label: t('charge.quota') },
            { value: AT_RANGE, label: t('charge.range') }
          ]}
          value={charge}
          onChange={onChange}
        />
      </FieldFrame>
      {isAtRange && <RuleLink id="at-range" />}
    </>
  );
}
