import { cardTotals } from '@shooting/domain/range-file/card-totals';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/ui/date-field';
import { FormFooter } from '@/components/ui/form-footer';
import { RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SelectField } from '@/components/ui/select-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { totalText } from '@/features/analysis';
import { SessionGearFields } from '@/features/gear';
import { RangeCardRow } from '@/features/import/components/range-card-row';
import { useCardImport } from '@/features/import/hooks/use-card-import';
import type { ListedCard } from '@/features/import/hooks/use-range-file';
import { useFormat } from '@/lib/format/use-format';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';
import { useToday } from '@/lib/use-today';

interface Props {
  listed: ListedCard;
  onCancel: () => void;
}

/** Asks for what the file does not say, and imports the card. */
export function CardConfirmation({ listed, onCancel }: Props) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const today = useToday();
  const { card } = listed;
  const form = useCardImport(listed);
  const disciplines = useDisciplineChoices(card.possibleDisciplines);
  const { state, otherHalf } = form;

  return (
    <Screen
      footer={
        <FormFooter
          saveLabel={t(
            state === 'deleted' ? 'import.restore' : 'import.confirm'
          )}
          busy={form.busy}
          onCancel={onCancel}
          onSave={form.confirm}
        />
      }
    >
      <RowGroup>
        <RangeCardRow
          {...listed}
          day={form.day.value}
          disciplineCode={form.discipline.value}
        />
      </RowGroup>
      {state === 'known' && <Notice message={t('import.known')} />}
      {state === 'deleted' && (
        <Notice tone="warning" message={t('import.wasDeleted')} />
      )}
      {card.hasHundredRingScores && (
        <Notice message={t('import.hundredRings')} />
      )}
      {state === 'new' && (
        <View className="gap-4">
          {cardTotals(card).shotCount === 0 && (
            <Notice message={t('import.sightersOnly')} />
          )}
          <DateField
            {...form.day}
            label={t('word.date')}
            hint={t('import.dateHint')}
            max={today}
          />
          <SelectField
            {...form.discipline}
            label={t('word.discipline')}
            options={disciplines}
            hint={
              card.disciplineCode ? undefined : t('import.chooseDiscipline')
            }
          />
          {otherHalf && (
            <RowGroup>
              <SwitchRow
                {...form.joins}
                label={t('import.join')}
                detail={t('import.joinDetail', {
                  total: totalText(
                    format,
                    otherHalf.total ?? 0,
                    otherHalf.scoring
                  ),
                  day: format.day(otherHalf.day)
                })}
              />
            </RowGroup>
          )}
          {!(otherHalf && form.joins.value) && (
            <>
              <SessionGearFields {...form.gear} />
              <RowGroup>
                <SwitchRow {...form.isMatch} label={t('form.isMatch')} />
              </RowGroup>
            </>
          )}
        </View>
      )}
    </Screen>
  );
}
