import type { FollowedRange, ScoreboardLink } from '@shooting/api/scoreboard';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { Question } from '@/features/scoreboard/components/question';
import { useLinkActions } from '@/features/scoreboard/hooks/use-link-actions';
import { useLinkText } from '@/features/scoreboard/hooks/use-link-text';
import { useFormat } from '@/lib/format/use-format';

interface Props {
  link: ScoreboardLink;
  card: FollowedRange['questions'][number];
}

export function CardQuestion({ link, card }: Props) {
  const { t } = useTranslation('scoreboard');
  const format = useFormat();
  const text = useLinkText();
  const { answerCard } = useLinkActions(link);

  return (
    <Question
      icon={CircleQuestionMark}
      title={t('review.isYours')}
      facts={[
        t('follow.lane', { lane: card.lane }),
        format.dateTime(card.startedAt),
        text.score(card)
      ].join(' · ')}
      message={t(card.name ? 'review.unsureName' : 'review.unnamedLane')}
      accept={{
        label: t('review.mine'),
        onPress: () => void answerCard(card.id, true)
      }}
      decline={{
        label: t('review.notMine'),
        onPress: () => void answerCard(card.id, false)
      }}
    />
  );
}
