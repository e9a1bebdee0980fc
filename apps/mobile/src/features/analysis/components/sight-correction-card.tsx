import type { Group } from '@shooting/domain/analysis/group';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useSightCorrection } from '@/features/analysis/hooks/use-sight-correction';
import { useFormat } from '@/lib/format/use-format';
import { useAppNavigation } from '@/lib/use-app-navigation';

const MIN_TRUSTED_SHOTS = 5;

const roundToTenths = (millimetres: number) =>
  Math.round(millimetres * 10) / 10;

interface Props {
  group: Group;
  distanceM: number;
  firearmId: string | undefined;
  /** How to give the shots a firearm. */
  noFirearmMessage: string;
  caution?: string;
  /** The sight log entry's id, where writing it twice must make one entry. */
  entryId?: string;
  onLogged?: () => void;
}

export function SightCorrectionCard({
  group,
  distanceM,
  firearmId,
  noFirearmMessage,
  caution,
  entryId,
  onLogged
}: Props) {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { centre, shots } = group;
  const { firearm, clicks, busy, log } = useSightCorrection(
    centre,
    distanceM,
    firearmId
  );
  const notes = [
    t('sights.basis', { count: shots }),
    shots < MIN_TRUSTED_SHOTS && t('sights.fewShots')
  ];

  function describeMove(
    right: number,
    up: number,
    formatAmount: (size: number) => string
  ) {
    const parts = [
      right !== 0 &&
        t(right > 0 ? 'sights.right' : 'sights.left', {
          amount: formatAmount(Math.abs(right))
        }),
      up !== 0 &&
        t(up > 0 ? 'sights.up' : 'sights.down', {
          amount: formatAmount(Math.abs(up))
        })
    ];

    return parts.filter(Boolean).join(', ') || t('sights.centred');
  }

  return (
    <Section title={t(clicks ? 'sights.titleInClicks' : 'sights.title')}>
      <Card>
        <View className="gap-1">
          <Text variant="heading" numeric testID="sight-correction">
            {clicks
              ? describeMove(clicks.clicksH, clicks.clicksV, format.number)
              : describeMove(
                  roundToTenths(-centre.xMm),
                  roundToTenths(-centre.yMm),
                  format.length
                )}
          </Text>
          <Text variant="small" tone="muted">
            {notes.filter(Boolean).join(' ')}
          </Text>
        </View>
        {caution ? <Notice message={caution} /> : null}
        {clicks && (clicks.clicksH !== 0 || clicks.clicksV !== 0) && (
          <Button
            variant="secondary"
            label={t('sights.log')}
            busy={busy}
            onPress={() => void log(entryId, onLogged)}
          />
        )}
        {!clicks && (
          <Notice
            message={firearm ? t('sights.needsClickValue') : noFirearmMessage}
            actions={
              firearm && [
                {
                  label: t('sights.setClickValue'),
                  onPress: () =>
                    navigation.navigate('FirearmForm', { id: firearm.id })
                }
              ]
            }
          />
        )}
      </Card>
    </Section>
  );
}
