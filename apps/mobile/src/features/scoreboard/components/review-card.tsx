import { suitsScoreboard } from '@shooting/domain/scoreboard/exercise-names';
import type { ReviewItem } from '@shooting/domain/scoreboard/review';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SelectSheet } from '@/components/ui/select-field';
import { Question } from '@/features/scoreboard/components/question';
import { useReviewAnswers } from '@/features/scoreboard/hooks/use-review';
import { useSessionLine } from '@/features/scoreboard/hooks/use-session-line';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';

type ItemOf<Kind> = Extract<ReviewItem, { kind: Kind }>;

function DisciplineQuestion({ item }: { item: ItemOf<'discipline'> }) {
  const { t } = useTranslation('scoreboard');
  const answers = useReviewAnswers();
  const describeSession = useSessionLine();
  const options = useDisciplineChoices(suitsScoreboard);
  const [open, setOpen] = useState(false);
  const { exerciseName: name, sessions } = item;
  const [only] = sessions.length === 1 ? sessions : [];

  return (
    <>
      <Question
        icon={CircleQuestionMark}
        title={name ? t('review.whichNamed', { name }) : t('review.which')}
        facts={
          only
            ? describeSession(only)
            : t('review.sessions', { count: sessions.length })
        }
        message={t(name ? 'review.askedOnce' : 'review.needsDiscipline')}
        accept={{ label: t('review.choose'), onPress: () => setOpen(true) }}
      />
      <SelectSheet
        label={t('word.discipline')}
        options={options}
        value={null}
        onChange={code => code && void answers.chooseDiscipline(item, code)}
        open={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

interface Props {
  item: ReviewItem;
  /** The session whose screen this is, which needs no link. */
  shownId?: string;
  /** Gets the id of the session that is left. */
  onMerged?: (keptId: string) => void;
}

export function ReviewCard({ item, shownId, onMerged }: Props) {
  const { t } = useTranslation('scoreboard');
  const answers = useReviewAnswers();
  const describeSession = useSessionLine();
  const navigation = useAppNavigation();

  if (item.kind === 'discipline') {
    return <DisciplineQuestion item={item} />;
  }

  if (item.kind === 'sighters') {
    const { id, warmupShots } = item.session;

    return (
      <Question
        icon={Crosshair}
        title={t('review.sightersTitle')}
        facts={describeSession(item.session)}
        message={t('review.sightersMessage', { shots: warmupShots })}
        accept={{
          label: t('review.score'),
          onPress: () => void answers.scoreSighters(id)
        }}
        decline={{
          label: t('review.leave'),
          onPress: () => void answers.keepSighters(id)
        }}
      />
    );
  }

  if (item.kind === 'removed') {
    const { id } = item.session;

    return (
      <Question
        icon={CloudOff}
        title={t('review.removedTitle')}
        facts={describeSession(item.session)}
        message={t('review.removedMessage')}
        accept={{
          label: t('review.keep'),
          onPress: () => void answers.keepRemoved(id)
        }}
        decline={{
          label: t('action.delete'),
          onPress: () =>
            void answers
              .deleteRemoved(id)
              .then(
                isDeleted => isDeleted && id === shownId && navigation.goBack()
              )
        }}
      />
    );
  }

  const isFile = item.extra.source === 'scoreboard';
  const pair = [
    [item.kept.id, 'kept'],
    [item.extra.id, isFile ? 'file' : 'entry']
  ] as const;

  return (
    <Question
      icon={Merge}
      title={t('review.duplicateTitle')}
      facts={describeSession(item.kept)}
      message={t(isFile ? 'review.duplicateOfFile' : 'review.duplicateOfEntry')}
      accept={{
        label: t('review.merge'),
        onPress: () =>
          void answers
            .merge(item)
            .then(isMerged => isMerged && onMerged?.(item.kept.id))
      }}
      decline={{
        label: t('review.keepBoth'),
        onPress: () => void answers.keepBoth(item)
      }}
    >
      <RowGroup>
        {pair.map(
          ([id, label]) =>
            id !== shownId && (
              <ListRow
                key={id}
                title={t(`review.open.${label}`)}
                onPress={() => navigation.push('SessionDetail', { id })}
              />
            )
        )}
      </RowGroup>
    </Question>
  );
}

export function getItemKey(item: ReviewItem): string {
  switch (item.kind) {
    case 'discipline':
      return `discipline ${item.exerciseName ?? item.sessions[0]?.id}`;
    case 'sighters':
    case 'removed':
      return `${item.kind} ${item.session.id}`;
    case 'duplicate':
      return `duplicate ${item.extra.id}`;
  }
}
