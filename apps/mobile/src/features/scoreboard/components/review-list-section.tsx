import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import {
  keyOfItem,
  ReviewCard
} from '@/features/scoreboard/components/review-card';
import { useReviewItems } from '@/features/scoreboard/hooks/use-review';

/** The first few open questions. The next moves up as each is answered. */
export function ReviewListSection({ most }: { most: number }) {
  const { t } = useTranslation('scoreboard');
  const items = useReviewItems();

  if (items.length === 0) {
    return null;
  }

  return (
    <Section title={t('review.title')}>
      {items.slice(0, most).map(item => (
        <ReviewCard key={keyOfItem(item)} item={item} />
      ))}
      {items.length > most && (
        <Text variant="small" tone="muted">
          {t('review.more', { count: items.length - most })}
        </Text>
      )}
    </Section>
  );
}
