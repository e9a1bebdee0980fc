import { getFirstCard } from '@shooting/domain/sessions/session-source';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import {
  getItemKey,
  ReviewCard
} from '@/features/scoreboard/components/review-card';
import {
  useReviewAnswers,
  useSessionReview
} from '@/features/scoreboard/hooks/use-review';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** For a session's detail: its open questions and, for a scoreboard's shots, the way to correct them. */
export function ScoreboardSessionSection({
  sessionId,
  isLive
}: {
  sessionId: string;
  isLive: boolean;
}) {
  const { t } = useTranslation('scoreboard');
  const navigation = useAppNavigation();
  const { summary, items } = useSessionReview(sessionId);
  const mergedId = summary?.cards
    ?.filter(card => card.mergedFrom)
    .at(-1)?.mergedFrom;
  const answers = useReviewAnswers();

  return (
    <>
      {items
        .filter(({ kind }) => !isLive || kind !== 'sighters')
        .map(item => (
          <ReviewCard
            key={getItemKey(item)}
            item={item}
            shownId={sessionId}
            onMerged={id => navigation.setParams({ id })}
          />
        ))}
      {summary?.source === 'scoreboard' && (
        <>
          {!summary.countsForScore && items.length === 0 && !isLive && (
            <Notice tone="neutral" message={t('session.tooShort')} />
          )}
          <RowGroup>
            <ListRow
              icon={SlidersHorizontal}
              title={t('edit.title')}
              detail={[
                t(
                  summary.via === 'provider'
                    ? 'session.fromCloud'
                    : 'session.fromFile'
                ),
                getFirstCard(summary)?.exerciseName,
                summary.isEdited && t('session.edited')
              ]}
              onPress={() =>
                navigation.navigate('ScoreboardShots', { id: sessionId })
              }
            />
            {mergedId ? (
              <ListRow
                icon={Split}
                title={t('session.unmerge')}
                detail={t('session.unmergeDetail')}
                chevron={false}
                onPress={() => void answers.undoMerge(sessionId, mergedId)}
              />
            ) : null}
          </RowGroup>
        </>
      )}
    </>
  );
}
