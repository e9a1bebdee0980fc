import { groupBy } from '@shooting/domain/group-by';
import { CATEGORIES } from '@shooting/domain/schemas/finding.schema';
import type { Recommendation } from '@shooting/domain/recommendations/recommend';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeStatus } from '@/features/recommendations/hooks/use-change-status';
import { useLogDryFire } from '@/features/recommendations/hooks/use-log-dry-fire';
import { useRecommendations } from '@/features/recommendations/hooks/use-recommendations';
import {
  describeCategory,
  findCategory
} from '@/features/recommendations/recommendation-text.utils';

function getCategoryOrder(item: Recommendation): number {
  const category = findCategory(item);

  return category ? CATEGORIES.indexOf(category) : CATEGORIES.length;
}

function listRows(
  items: readonly Recommendation[],
  headingOf: (first: Recommendation) => string
) {
  return items.map((item, at) => ({
    item,
    heading: at === 0 ? headingOf(item) : undefined
  }));
}

export function useRecommendationsScreen() {
  const { t } = useTranslation('recommendations');
  const { open, closed } = useRecommendations();
  const saveStatus = useChangeStatus();
  const logDryFire = useLogDryFire();
  // One closed on this visit keeps its place, so the shooter sees what became of it.
  const [heldIds, setHeldIds] = useState<readonly string[]>([]);
  const [pickingFor, pickFor] = useState<Recommendation>();

  const getPlace = ({ id }: Recommendation) =>
    heldIds.includes(id) ? heldIds.indexOf(id) : heldIds.length;
  const current = [
    ...open,
    ...closed.filter(({ id }) => heldIds.includes(id))
  ].sort(
    (a, b) =>
      getCategoryOrder(a) - getCategoryOrder(b) || getPlace(a) - getPlace(b)
  );
  const getCategory = (item: Recommendation) => describeCategory(t, item);
  const earlier = closed.filter(({ id }) => !heldIds.includes(id));

  const changeStatus: typeof saveStatus = (...change) => {
    setHeldIds(current.map(({ id }) => id));
    saveStatus(...change);
  };

  return {
    rows: [
      ...groupBy(current, getCategory).flatMap(items =>
        listRows(items, getCategory)
      ),
      ...listRows(earlier, () => t('closed'))
    ],
    hasOpen: current.length > 0,
    pickingFor,
    pickFor,
    changeStatus,
    markDoneByDryFire(item: Recommendation) {
      pickFor(undefined);
      setHeldIds(current.map(({ id }) => id));
      void logDryFire(item);
    }
  };
}
