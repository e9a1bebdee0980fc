import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import type { Discipline } from '@shooting/domain/disciplines/disciplines';
import { countCard } from '@shooting/files/cards/card-totals';
import { getCardDay } from '@shooting/files/cards/to-cards';
import { useTranslation } from 'react-i18next';
import { BadgeRow } from '@/components/ui/badge-row';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatInnerTens, formatTotal } from '@/features/analysis';
import { TickRow } from '@/features/import/components/tick-row';
import { nameCard } from '@/features/import/import-words.utils';
import type { ListedCard } from '@/features/import/import.types';
import { RowScore } from '@/features/sessions';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useFormat } from '@/lib/format/use-format';

interface Props {
  /** A picked card has the user's discipline and day in place of the file's. */
  listed: ListedCard & { discipline?: Discipline; day?: string };
  /** Makes the row a checkbox. */
  isTicked?: boolean;
  isIncomplete?: boolean;
  onPress?: () => void;
}

export function CardRow({ listed, isTicked, isIncomplete, onPress }: Props) {
  const { t } = useTranslation('imports');
  const names = useDisciplineNames();
  const format = useFormat();
  const {
    card,
    presence,
    discipline = BUILT_IN_CATALOGUE.find(card.disciplineCode),
    day = getCardDay(card)
  } = listed;
  const { total, innerTens, shotCount, warmupShots, scoring } = countCard(
    card,
    discipline
  );
  const course = discipline
    ? names.discipline(discipline.code)
    : card.exerciseName;
  const row = {
    testID: 'range-card',
    title: nameCard(t, card) || listed.fileName,
    detail: [
      day && format.day(day),
      card.clockMs !== undefined &&
        new Date(card.clockMs).toISOString().slice(11, 16),
      shotCount > 0
        ? t('count.shots', { count: shotCount })
        : t('count.warmups', { count: warmupShots })
    ],
    trailing: (
      <RowScore
        total={shotCount > 0 ? formatTotal(format, total, scoring) : null}
        innerTens={
          innerTens > 0 ? formatInnerTens(innerTens, discipline?.maxRing) : null
        }
      />
    ),
    onPress,
    children: (
      <>
        {course !== undefined && (
          <Text variant="small" tone="muted">
            {course}
          </Text>
        )}
        <BadgeRow
          badges={[
            isIncomplete && { label: t('card.incomplete'), tone: 'warning' },
            listed.isYours && {
              label: t(card.shooter ? 'card.yourName' : 'card.yourNumber'),
              tone: 'accent'
            },
            card.isFinal && { label: t('card.final') },
            presence !== 'new' && {
              label: t(`presence.${presence}`),
              tone: presence === 'known' ? 'success' : 'warning'
            }
          ]}
        />
      </>
    )
  };

  return isTicked === undefined ? (
    <ListRow {...row} />
  ) : (
    <TickRow {...row} isTicked={isTicked} />
  );
}
