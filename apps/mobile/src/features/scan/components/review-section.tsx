import { LIMITS } from '@shooting/domain/limits';
import { sumShots } from '@shooting/domain/scoring/totals';
import { scoreCards } from '@shooting/scan/cards';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { formatTotal } from '@/features/analysis';
import { SessionGearFields } from '@/features/gear';
import { CountNotice } from '@/features/scan/components/count-notice';
import {
  HitEditorSection,
  type CardProps
} from '@/features/scan/components/hit-editor-section';
import { SightCorrectionSection } from '@/features/scan/components/sight-correction-section';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useFormat } from '@/lib/format/use-format';

export function ReviewSection({ session, card, face }: CardProps) {
  const { t } = useTranslation('scan');
  const names = useDisciplineNames();
  const format = useFormat();
  const { draft, discipline, cards, shots, place } = session;
  const isTooLong = shots.length > LIMITS.shotsPerSession;
  const formatScore = (scored: typeof shots) =>
    formatTotal(
      format,
      sumShots(scored, discipline.scoring),
      discipline.scoring
    );

  const facts = [
    t('score.shots', { count: shots.length }),
    names.discipline(discipline.code),
    draft && format.shortDay(draft.day)
  ];

  useAnnouncement([formatScore(shots), ...facts]);

  const footer = (
    <>
      <CountNotice
        card={card}
        onConfirm={() => session.confirmCard(card)}
        onChange={session.setCard}
      />
      {isTooLong && (
        <Notice
          tone="danger"
          message={t('score.tooMany', {
            limit: format.number(LIMITS.shotsPerSession)
          })}
        />
      )}
      <SideBySide>
        <Button
          variant="secondary"
          icon={Camera}
          label={t('card.next')}
          onPress={session.nextCard}
        />
        <Button
          label={t('card.save')}
          busy={session.isSaving}
          disabled={shots.length === 0 || isTooLong}
          onPress={session.save}
        />
      </SideBySide>
    </>
  );

  return (
    <Screen className="gap-4 py-4" footer={footer}>
      <View
        accessible
        aria-live="polite"
        className="flex-row items-center gap-3"
      >
        <Text variant="title" numeric testID="scan-total">
          {formatScore(shots)}
        </Text>
        <View className="flex-1">
          <Text weight="medium">{t('score.estimate')}</Text>
          <Text variant="small" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {cards.length > 1 && (
        <ChipRow
          label={t('card.all')}
          options={cards.map((each, value) => ({
            value,
            label: t('card.scored', {
              number: value + 1,
              score: formatScore(scoreCards(discipline, [each]))
            })
          }))}
          value={place}
          onChange={session.show}
        />
      )}
      <HitEditorSection key={place} session={session} card={card} face={face} />

      <SightCorrectionSection session={session} />
      <SessionGearFields value={draft?.gear ?? {}} onChange={session.setGear} />
      <SideBySide>
        <Button
          variant="secondary"
          label={t('card.retake')}
          onPress={session.retake}
        />
        <Button
          variant="danger"
          label={t('card.discard')}
          onPress={session.discard}
        />
      </SideBySide>
    </Screen>
  );
}
