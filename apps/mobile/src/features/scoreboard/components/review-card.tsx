import { suitsScoreboard } from '@shooting/domain/scoreboard/exercise-names';
import type { ReviewItem } from '@shooting/domain/scoreboard/review';
import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SelectSheet } from '@/components/ui/select-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { useReviewAnswers } from '@/features/scoreboard/hooks/use-review';
import { useSessionFacts } from '@/features/scoreboard/hooks/use-session-facts';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';

type ItemOf<Kind> = Extract<ReviewItem, { kind: Kind }>;

interface QuestionProps {
  icon: LucideIcon;
  title: string;
  facts: string;
  message: string;
  accept: { label: string; onPress: () => void };
  decline?: { label: string; onPress: () => void };
  /** What to look at before answering. */
  children?: ReactNode;
}

function Question({
  icon,
  title,
  facts,
  message,
  accept,
  decline,
  children
}: QuestionProps) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone="info" />
        <View className="flex-1 gap-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="small" tone="muted">
            {facts}
          </Text>
        </View>
      </View>
      <Text variant="small" tone="soft">
        {message}
      </Text>
      {children}
      <SideBySide>
        {decline && <Button {...decline} variant="secondary" />}
        <Button {...accept} variant="secondary" tone="accent" />
      </SideBySide>
    </Card>
  );
}

function DisciplineQuestion({ item }: { item: ItemOf<'discipline'> }) {
  const { t } = useTranslation('scoreboard');
  const answers = useReviewAnswers();
  const factsOf = useSessionFacts();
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
            ? factsOf(only)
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
  const factsOf = useSessionFacts();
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
        facts={factsOf(item.session)}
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

  const isFile = item.extra.source === 'scoreboard';
  const pair = [
    [item.kept.id, 'kept'],
    [item.extra.id, isFile ? 'file' : 'entry']
  ] as const;

  return (
    <Question
      icon={Merge}
      title={t('review.duplicateTitle')}
      facts={factsOf(item.kept)}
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

export function keyOfItem(item: ReviewItem): string {
  switch (item.kind) {
    case 'discipline':
      return `discipline ${item.exerciseName ?? item.sessions[0]?.id}`;
    case 'sighters':
      return `sighters ${item.session.id}`;
    case 'duplicate':
      return `duplicate ${item.extra.id}`;
  }
}
