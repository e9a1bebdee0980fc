import type { Licence } from '@shooting/domain/gear/gear-records';
import type { Allowance } from '@shooting/domain/licences/allowance';
import type { AllowanceReturn } from '@shooting/domain/licences/standings';
import { getExpiry } from '@shooting/domain/licences/expiry';
import type { Limit } from '@shooting/domain/schemas/licence.schema';
import { useTranslation } from 'react-i18next';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { joinFacts } from '@/lib/format/join-facts';
import { useToday } from '@/lib/use-today';

const EXPIRY_TONES = {
  valid: 'success',
  expiring: 'warning',
  expired: 'danger'
} as const;

export function useLicenceText() {
  const { t } = useTranslation('licences');
  const { index, format, counted, firearmName } = useGearText();
  const today = useToday();

  const className = (licence: Licence) => t('name', { class: licence.class });

  function limitRule(limit: Limit): string {
    const quantity = format.number(limit.quantity);

    switch (limit.basis) {
      case 'trailing':
        return t('limit.label.trailing', { quantity, count: limit.days });
      case 'permit':
        return t('limit.label.permit', {
          quantity,
          from: format.day(limit.from),
          to: format.day(limit.to)
        });
      default:
        return t(`limit.label.${limit.basis}`, { quantity });
    }
  }

  function limitName(limit: Limit): string {
    const { firearmId, calibre, exceptsCalibre } = limit;

    return joinFacts(
      limitRule(limit),
      firearmId && firearmName(firearmId),
      calibre && exceptsCalibre ? t('limit.label.except', { calibre }) : calibre
    );
  }

  function riseText(next: AllowanceReturn | undefined) {
    return next && next.date > today
      ? t('allowance.nextFrees', {
          amount: format.number(next.remaining),
          date: format.day(next.date)
        })
      : undefined;
  }

  const decidedBy = ({ tightest, nextRise }: Allowance) =>
    [
      t('allowance.decidedBy', { limit: limitName(tightest) }),
      riseText(nextRise)
    ]
      .filter(Boolean)
      .join(' ');

  return {
    t,
    index,
    format,
    counted,
    today,
    className,
    limitName,
    riseText,
    decidedBy,
    fullName: (licence: Licence) =>
      joinFacts(className(licence), licence.number),
    expiredWarning: (licence: Licence) =>
      t('expiry.warning', {
        class: licence.class,
        date: format.day(licence.expiryDate)
      }),
    excessWarning: (allowance: Allowance, quantity: number) => ({
      title: t('allowance.exceeds', counted(allowance.allowed)),
      message: `${t('allowance.exceedsBy', counted(quantity - allowance.allowed))} ${decidedBy(allowance)}`
    }),

    expiry(licence: Licence) {
      const { state, daysLeft } = getExpiry(licence, today);
      const soon =
        daysLeft === 0
          ? t('expiry.today')
          : t('expiry.in', { count: daysLeft });

      return {
        state,
        badge: {
          label: state === 'expiring' ? soon : t(`expiry.${state}`),
          tone: EXPIRY_TONES[state]
        },
        date: t(state === 'expired' ? 'expiry.since' : 'expiry.until', {
          date: format.day(licence.expiryDate)
        })
      };
    }
  };
}
