import type { Licence } from '@shooting/domain/gear/gear-records';
import type { Allowance } from '@shooting/domain/licences/allowance';
import { getExpiry } from '@shooting/domain/licences/expiry';
import type {
  LimitScope,
  Permit,
  Rule
} from '@shooting/domain/licences/limits';
import type { QuotaLedger } from '@shooting/domain/licences/quota-ledger';
import type { AllowanceReturn } from '@shooting/domain/licences/standings';
import { useTranslation } from 'react-i18next';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { joinFacts } from '@/lib/format/join-facts';

const EXPIRY_TONES = {
  valid: 'success',
  expiring: 'warning',
  expired: 'danger'
} as const;

/** A paper expires; the next match falls due. */
export type ExpiryWords = 'expiry' | 'activity';

export function useLicenceText() {
  const { t } = useTranslation('licences');
  const { index, format, today, counted, firearmName } = useGearText();

  const className = (licence: Licence) => t('name', { class: licence.class });

  function scopeName({
    firearmId,
    firearmKind,
    isPerFirearm,
    calibre,
    exceptsCalibre
  }: Partial<LimitScope>): string {
    const group = isPerFirearm
      ? t(`limit.each.${firearmKind ?? 'any'}`)
      : firearmKind && t(`limit.all.${firearmKind}`);

    return joinFacts(
      firearmId ? firearmName(firearmId) : group,
      calibre && exceptsCalibre ? t('limit.label.except', { calibre }) : calibre
    );
  }

  function limitRule(limit: Rule): string {
    const quantity = format.number(limit.quantity);

    switch (limit.basis) {
      case 'trailing':
        return t('limit.label.trailing', { quantity, count: limit.days });
      case 'term':
      case 'permit':
        return t(`limit.label.${limit.basis}`, {
          quantity,
          from: format.day(limit.from),
          to: format.day(limit.to)
        });
      case 'stock':
        return t(
          limit.permit ? 'limit.label.permitStock' : 'limit.label.stock',
          { quantity }
        );
      default:
        return t(`limit.label.${limit.basis}`, { quantity });
    }
  }

  const limitName = (limit: Rule) =>
    joinFacts(
      limitRule(limit),
      scopeName(limit),
      limit.basis === 'permit' && limit.number
    );
  const permitName = ({ number, to }: Permit) =>
    number
      ? t('permit.numbered', { number })
      : t('permit.until', { date: format.day(to) });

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
    scopeName,
    limitName,
    permitName,
    riseText,
    decidedBy,
    fullName: (licence: Licence) =>
      joinFacts(className(licence), licence.number),

    /** "2nd class · 4 of 6". */
    capacity({ id, grade, maxFirearms }: Licence) {
      const held = [...index.firearms.values()].filter(
        each => each.licenceId === id && !each.isArchived
      ).length;

      return {
        text: joinFacts(
          grade && t(`grade.class${grade}`),
          maxFirearms !== undefined &&
            t('firearmsHeld', { held, count: maxFirearms })
        ),
        badge:
          held > (maxFirearms ?? held) &&
          ({ label: t('tooManyFirearms'), tone: 'danger' } as const)
      };
    },

    chargeName({ charges, permits }: QuotaLedger, purchaseId: string): string {
      const charge = charges.get(purchaseId);
      const permit = permits.find(({ limit }) => limit.id === charge);
      const uncharged = index.purchases.get(purchaseId)?.isReload
        ? 'reload'
        : 'range';

      return permit
        ? permitName(permit.limit)
        : t(`charge.${charge ? 'quota' : uncharged}`);
    },

    expiredWarning: (licence: Licence) =>
      t('expiry.warning', {
        class: licence.class,
        date: format.day(licence.expiryDate)
      }),
    excessWarning: (allowance: Allowance, quantity: number) => ({
      title: t('allowance.exceeds', counted(allowance.allowed)),
      message: `${t('allowance.exceedsBy', counted(quantity - allowance.allowed))} ${decidedBy(allowance)}`
    }),

    expiry(paper: { expiryDate: string }, words: ExpiryWords = 'expiry') {
      const { state, daysLeft } = getExpiry(paper, today);
      const soon =
        daysLeft === 0
          ? t(`${words}.today`)
          : t(`${words}.in`, { count: daysLeft });

      return {
        state,
        badge: {
          label: state === 'expiring' ? soon : t(`${words}.${state}`),
          tone: EXPIRY_TONES[state]
        },
        date: t(`${words}.${state === 'expired' ? 'since' : 'until'}`, {
          date: format.day(paper.expiryDate)
        })
      };
    }
  };
}
