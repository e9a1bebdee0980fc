import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { ShotCountField } from '@/features/scan/components/shot-count-field';
import type { ScanSession } from '@/features/scan/hooks/use-scan-session';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useDisciplineChoicesWith } from '@/lib/use-discipline-choices';

interface Props {
  session: ScanSession;
  locked: boolean;
}

/** What the next card is. The first card fixes the session's discipline. */
export function FaceFields({ session, locked }: Props) {
  const { t } = useTranslation('scan');
  const names = useDisciplineNames();
  const disciplines = useDisciplineChoicesWith(session.discipline);
  const { discipline, face, cards, place } = session;

  return (
    <View className="gap-3" style={{ pointerEvents: locked ? 'none' : 'auto' }}>
      {cards.length === 0 ? (
        <SelectField
          label={t('word.discipline')}
          options={disciplines}
          value={discipline.code}
          onChange={session.chooseDiscipline}
        />
      ) : (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="subhead">
              {t('card.numbered', { number: place + 1 })}
            </Text>
            <Text variant="small" tone="muted">
              {names.discipline(discipline.code)}
            </Text>
          </View>
          <Button
            variant="ghost"
            label={t('capture.back')}
            onPress={session.backToCards}
          />
        </View>
      )}
      {face && discipline.stages.length > 1 && (
        <Segments
          label={t('capture.stage')}
          options={discipline.stages.map((stage, value) => ({
            value,
            label: names.stage(stage)
          }))}
          value={session.stage}
          onChange={session.chooseStage}
        />
      )}
      {face && (
        <ShotCountField
          value={session.shotCount}
          onChange={session.setShotCount}
        />
      )}
    </View>
  );
}
