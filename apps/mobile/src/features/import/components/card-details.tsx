import { listScored } from '@shooting/files/cards/file-card';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/ui/date-field';
import { RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/switch-row';
import { formatTotal } from '@/features/analysis';
import { SessionGearFields } from '@/features/gear';
import { DisciplineSelect } from '@/features/import/components/discipline-select';
import { useCardDetails } from '@/features/import/hooks/use-card-details';
import type {
  CardPicks,
  PickedCard
} from '@/features/import/hooks/use-card-picks';
import { useFormat } from '@/lib/format/use-format';
import { useToday } from '@/lib/use-today';

interface Props {
  picked: PickedCard;
  picks: CardPicks;
  attention: number;
}

/** Asks for what the file does not say. */
export function CardDetails({ picked, picks, attention }: Props) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const today = useToday();
  const { card, stored, presence, discipline, day } = picked;
  const { disciplines, otherHalf } = useCardDetails(picked);

  if (stored && discipline) {
    return (
      <Notice
        tone={presence === 'known' ? 'info' : 'warning'}
        message={t(presence === 'known' ? 'card.known' : 'card.wasDeleted')}
      />
    );
  }

  return (
    <View className="gap-4">
      {card.hasHundredRingScores && <Notice message={t('card.hundredRings')} />}
      {listScored(card.shots).length === 0 && (
        <Notice message={t('card.sightersOnly')} />
      )}
      {/auflage/i.test(card.exerciseName ?? '') && !discipline?.name && (
        <Notice tone="warning" message={t('card.rested')} />
      )}
      <DateField
        label={t('word.date')}
        value={day ?? ''}
        max={today}
        hint={
          card.clockMs === undefined
            ? t('card.dateDoubt.none')
            : card.dateDoubt && t(`card.dateDoubt.${card.dateDoubt}`)
        }
        error={!day && attention > 0 ? t('card.needsDate') : undefined}
        attention={day ? 0 : attention}
        onChange={chosen => picks.edit(picked, { day: chosen })}
      />
      <DisciplineSelect
        label={t('word.discipline')}
        options={disciplines}
        value={discipline?.code}
        hint={
          card.disciplineCode
            ? undefined
            : card.exerciseName
              ? t('card.unknownName', { name: card.exerciseName })
              : t('card.noDiscipline')
        }
        attention={attention}
        onChange={code => code && picks.chooseDiscipline(picked, code)}
      />
      {otherHalf && (
        <RowGroup>
          <SwitchRow
            label={t('card.join')}
            detail={t('card.joinDetail', {
              total: formatTotal(
                format,
                otherHalf.total ?? 0,
                otherHalf.scoring
              ),
              day: format.day(otherHalf.day)
            })}
            value={picked.joinsOtherHalf}
            onChange={joinsOtherHalf => picks.edit(picked, { joinsOtherHalf })}
          />
        </RowGroup>
      )}
      {!(otherHalf && picked.joinsOtherHalf) && (
        <>
          <SessionGearFields
            value={picks.findGear(picked)}
            onChange={gear => picks.edit(picked, { gear })}
          />
          <RowGroup>
            <SwitchRow
              label={t('card.isMatch')}
              value={picked.isMatch}
              onChange={isMatch => picks.edit(picked, { isMatch })}
            />
          </RowGroup>
        </>
      )}
    </View>
  );
}
