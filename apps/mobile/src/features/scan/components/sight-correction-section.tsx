import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { ScanSession } from '@/features/scan/hooks/use-scan-session';
import { useSightCorrection } from '@/features/scan/hooks/use-sight-correction';
import { useAppNavigation } from '@/lib/use-app-navigation';

const TRUSTED_GROUP = 5;

export function SightCorrectionSection({ session }: { session: ScanSession }) {
  const { t } = useTranslation('scan');
  const navigation = useAppNavigation();
  const { firearm, shots, distanceText, clicksText, log, isLogging } =
    useSightCorrection(session);

  if (!distanceText) {
    return session.draft?.sightedFrom ? (
      <Notice tone="success" message={t('sights.logged')} />
    ) : null;
  }

  return (
    <Section title={t(clicksText ? 'sights.titleInClicks' : 'sights.title')}>
      <Card>
        <View className="gap-1">
          <Text variant="heading" numeric testID="sight-correction">
            {clicksText ?? distanceText}
          </Text>
          <Text variant="small" tone="muted">
            {t('sights.basis', { count: shots })}{' '}
            {shots < TRUSTED_GROUP && t('sights.fewShots')}
          </Text>
        </View>
        {Boolean(session.draft?.redone?.length) && (
          <Notice message={t('sights.loggedBefore')} />
        )}
        {log && (
          <Button
            variant="secondary"
            label={t('sights.log')}
            busy={isLogging}
            onPress={log}
          />
        )}
        {!clicksText && (
          <Notice
            message={t(
              firearm ? 'sights.needsClickValue' : 'sights.needsFirearm'
            )}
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
