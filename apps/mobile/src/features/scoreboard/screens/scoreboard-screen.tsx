import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileUp from 'lucide-react-native/icons/file-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { LinkStatusCard } from '@/features/scoreboard/components/link-status-card';
import { MakerList } from '@/features/scoreboard/components/maker-list';
import { OfflineNotice } from '@/features/scoreboard/components/offline-notice';
import { ReviewListSection } from '@/features/scoreboard/components/review-list-section';
import { useScoreboardLinks } from '@/features/scoreboard/hooks/use-scoreboard-links';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function ScoreboardScreen() {
  const { t } = useTranslation('scoreboard');
  const navigation = useAppNavigation();
  const { links } = useScoreboardLinks();
  const open = (maker: string) =>
    navigation.navigate('ScoreboardMaker', { maker });

  return (
    <Screen>
      <OfflineNotice />
      <ReviewListSection most={5} />
      {links
        ?.filter(({ status }) => status !== 'unlinked')
        .map(link => (
          <LinkStatusCard
            key={link.provider}
            link={link}
            onOpen={() => open(link.provider)}
          />
        ))}
      <View className="gap-3">
        <Text variant="subhead" headingLevel={2}>
          {t('whichTargets')}
        </Text>
        <MakerList onChoose={open} />
      </View>
      <RowGroup>
        <ListRow
          icon={Trophy}
          title={t('matches.title')}
          detail={t('matches.detail')}
          onPress={() => navigation.navigate('MarkMatches')}
        />
        <ListRow
          icon={FileUp}
          title={t('file.title')}
          detail={t('file.detail')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('deleted.title')}
          detail={t('deleted.detail')}
          onPress={() => navigation.navigate('DeletedSessions')}
        />
      </RowGroup>
    </Screen>
  );
}
