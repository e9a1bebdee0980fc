import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { LoadingView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { LinkSection } from '@/features/scoreboard/components/link-section';
import { LinkStatusCard } from '@/features/scoreboard/components/link-status-card';
import { OfflineNotice } from '@/features/scoreboard/components/offline-notice';
import { useScoreboardLinks } from '@/features/scoreboard/hooks/use-scoreboard-links';
import { MAKERS } from '@/features/scoreboard/makers.constants';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** The roads from one maker's targets into the app, the best first: a link, a file, the keypad. */
export function MakerScreen({ maker: id }: { maker: string }) {
  const { t } = useTranslation('scoreboard');
  const navigation = useAppNavigation();
  const { links, isOffline } = useScoreboardLinks();
  const maker = MAKERS.find(each => each === id) ?? 'other';
  const name = t(`maker.${maker}.name`);
  const link = links?.find(({ provider }) => provider === id);
  const isOn = Boolean(link?.providerName);

  return (
    <Screen>
      {maker !== 'paper' && <OfflineNotice />}
      {link && isOn ? (
        <LinkSection link={link} />
      ) : (
        <Text variant="heading" headingLevel={2}>
          {name}
        </Text>
      )}
      {!links && !isOffline && <LoadingView />}
      {isOn && maker === 'disag' && <Notice message={t('maker.disag.link')} />}
      {maker !== 'paper' && (
        <Section title={t(isOn ? 'file.orHeading' : 'file.heading')}>
          <Card>
            <Text tone="soft">{t(`maker.${maker}.file`)}</Text>
            <Button
              icon={FileUp}
              variant={isOn ? 'secondary' : 'primary'}
              label={t('file.title')}
              onPress={() => navigation.navigate('Import')}
            />
          </Card>
        </Section>
      )}
      <RowGroup>
        <ListRow
          icon={Grid3x3}
          title={t('keypad.title')}
          detail={t('keypad.detail')}
          onPress={() => navigation.navigate('SessionForm')}
        />
        {maker === 'paper' && (
          <ListRow
            icon={Camera}
            title={t('camera.title')}
            detail={t('camera.detail')}
            onPress={() => navigation.navigate('Scan')}
          />
        )}
      </RowGroup>
      {link && !isOn && (
        <>
          <Notice
            tone="neutral"
            icon={MonitorOff}
            title={t('off.title', { provider: name })}
            message={t(maker === 'sius' ? 'off.needsKey' : 'off.message', {
              // Spaced, so that large text can wrap it.
              setup: link.setup.replace('=', ' = ')
            })}
          />
          {link.status !== 'unlinked' && <LinkStatusCard link={link} />}
        </>
      )}
    </Screen>
  );
}
