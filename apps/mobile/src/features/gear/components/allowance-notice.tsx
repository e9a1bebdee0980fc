import type { Licence } from '@shooting/domain/gear/gear-records';
import type { Allowance } from '@shooting/domain/licences/allowance';
import { listLimits } from '@shooting/domain/licences/limits';
import { Notice } from '@/components/ui/notice';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';

interface Props {
  licence: Licence;
  allowance: Allowance | null;
  /** What is typed so far. */
  quantity: number;
}

export function AllowanceNotice({ licence, allowance, quantity }: Props) {
  const { t, counted, decidedBy, excessWarning } = useLicenceText();

  if (!allowance) {
    return (
      <Notice
        tone="neutral"
        message={t(
          listLimits(licence).length === 0
            ? 'limit.none'
            : 'allowance.notCovered'
        )}
      />
    );
  }

  const { allowed } = allowance;
  const after =
    quantity > 0 ? `${t('allowance.after', counted(allowed - quantity))} ` : '';

  return quantity > allowed ? (
    <Notice
      testID="allowance"
      tone="warning"
      {...excessWarning(allowance, quantity)}
    />
  ) : (
    <Notice
      testID="allowance"
      title={t('allowance.stillAllowed', counted(allowed))}
      message={after + decidedBy(allowance)}
    />
  );
}
