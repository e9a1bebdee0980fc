import { countToReview } from '@shooting/domain/scoreboard/review';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/section';
import { CardQuestion } from '@/features/scoreboard/components/card-question';
import {
  getItemKey,
  ReviewCard
} from '@/features/scoreboard/components/review-card';
import { useReviewItems } from '@/features/scoreboard/hooks/use-review';
import { useScoreboardLinks } from '@/features/scoreboard/hooks/use-scoreboard-links';

interface Props {
  most: number;
  /** Offered when some questions do not show. */
  onSeeAll?: () => void;
}

/** The first few open questions. The next moves up as each is answered. */
export function ReviewListSection({ most, onSeeAll }: Props) {
  const { t } = useTranslation('scoreboard');
  const items = useReviewItems();
  const { links } = useScoreboardLinks();
  const cards = (links ?? []).flatMap(
    link =>
      link.follow?.questions.map(card => (
        <CardQuestion key={card.id} {...{ link, card }} />
      )) ?? []
  );
  const questions = [
    ...cards,
    ...items
      .slice(0, most + 1)
      .map(item => <ReviewCard key={getItemKey(item)} item={item} />)
  ];

  if (questions.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('review.title', { total: cards.length + countToReview(items) })}
      action={
        onSeeAll && questions.length > most
          ? { label: t('action.seeAll'), onPress: onSeeAll }
          : undefined
      }
    >
      {questions.slice(0, most)}
    </Section>
  );
}
