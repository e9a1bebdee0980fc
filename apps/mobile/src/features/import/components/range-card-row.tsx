import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { cardTotals } from '@shooting/domain/range-file/card-totals';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { innerTensText, totalText } from '@/features/analysis';
import { RowScore } from '@/features/sessions';
import type { ListedCard } from '@/features/import/hooks/use-range-file';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useFormat } from '@/lib/format/use-format';
import { useCatalogue } from '@/store/catalogue';

interface Props extends ListedCard {
  /** In place of the card's own guess. */
  disciplineCode?: DisciplineCode | null;
  onPress?: () => void;
}

export function RangeCardRow({
  card,
  day,
  isYours,
  isImported,
  disciplineCode = card.disciplineCode,
  onPress
}: Props) {
  const { t } = useTranslation('sessions');
  const catalogue = useCatalogue();
  const names = useDisciplineNames();
  const format = useFormat();
  const { total, innerTens, shotCount, warmupShots, scoring } = cardTotals(
    card,
    catalogue.find(disciplineCode)
  );
  const lane = t('import.lane', { number: card.lane });
  const clock = new Date(card.msIntoYear).toISOString().slice(11, 16);

  return (
    <ListRow
      testID="range-card"
      title={
        card.startNumber > 0
          ? `${t('import.startNumber', { number: card.startNumber })} · ${lane}`
          : lane
      }
      detail={[
        format.shortDay(day),
        clock,
        shotCount > 0
          ? t('shots', { count: shotCount })
          : t('warmups', { count: warmupShots })
      ]}
      trailing={
        <RowScore
          total={shotCount > 0 ? totalText(format, total, scoring) : null}
          innerTens={innerTens > 0 ? innerTensText(innerTens) : null}
        />
      }
      onPress={onPress}
    >
      {disciplineCode && (
        <Text variant="small" tone="muted">
          {names.discipline(disciplineCode)}
        </Text>
      )}
      {(isYours || isImported || card.isFinal) && (
        <View className="flex-row flex-wrap gap-1.5">
          {isYours && <Badge label={t('import.yours')} tone="accent" />}
          {card.isFinal && <Badge label={t('import.final')} />}
          {isImported && <Badge label={t('import.imported')} tone="success" />}
        </View>
      )}
    </ListRow>
  );
}
