import type { CardLabel } from '@shooting/files/cards/file-card';
import type { FileProblem } from '@shooting/files/file-error';
import type { PastImport } from '@shooting/files/import/past-imports';
import { sum } from 'es-toolkit/math';
import { joinFacts } from '@/lib/format/join-facts';
import { i18n } from '@/locales/i18n';
import type { TFunction } from 'i18next';

type Translate = TFunction<'imports'>;

/** Why a file or a card was refused. */
export function describeRefusal(problem: FileProblem | undefined): string {
  const t = i18n.getFixedT(null, 'imports');

  return problem
    ? t(`refusal.${problem.code}`, {
        line: 0,
        value: '',
        printed: 0,
        counted: 0,
        ...problem,
        field: 'field' in problem ? t(`field.${problem.field}`) : ''
      })
    : t('refusal.unreadable');
}

export function nameCard(
  t: Translate,
  { shooter, startNumber, lane }: CardLabel
): string {
  return joinFacts(
    shooter,
    Boolean(startNumber) && t('card.startNumber', { number: startNumber }),
    lane !== undefined && t('card.lane', { number: lane })
  );
}

/** "40 sessions · 3 purchases". */
export function listCounts(
  t: Translate,
  {
    added,
    updatedSessions,
    updatedPurchases
  }: Pick<PastImport, 'added'> & Partial<PastImport>
): string {
  const { sessions, purchases, firearms, ammo, ...others } = added;
  const counts = {
    sessions,
    purchases,
    firearms,
    ammo,
    others: sum(Object.values(others)),
    updatedSessions,
    updatedPurchases
  };

  return joinFacts(
    ...Object.entries(counts).map(
      ([name, count = 0]) =>
        count > 0 && t(`count.${name as keyof typeof counts}`, { count })
    )
  );
}
