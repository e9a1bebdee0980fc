import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/section';
import {
  keyOfItem,
  ReviewCard
} from '@/features/scoreboard/components/review-card';
import { useReviewItems } from '@/features/scoreboard/hooks/use-review';

interface Props {
  most: number;
  /** Offered when some questions do not show. */
  onSeeAll?: () => void;
}

/** The first few open questions. The next moves up as each is answered. */
export function ReviewListSection({ most, onSeeAll }: Props) {
  const { t } = useTranslation('scoreboard');
  const items = useReviewItems();

  if (items.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('review.title', { total: items.length })}
      action={
        onSeeAll && items.length > most
          ? { label: t('action.seeAll'), onPress: onSeeAll }
          : undefined
      }
    >
      {items.slice(0, most).map(item => (
        <ReviewCard key={keyOfItem(item)} item={item} />
      ))}
    </Section>
  );
}
