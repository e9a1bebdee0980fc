import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import IdCard from 'lucide-react-native/icons/id-card';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useMoreScreen } from '@/features/settings/hooks/use-more-screen';
import { useAppNavigation } from '@/lib/use-app-navigation';

const GROUPS = [
  {
    name: 'training',
    rows: [
      { route: 'Recommendations', name: 'recommendations', icon: Lightbulb },
      { route: 'Disciplines', name: 'disciplines', icon: Target },
      { route: 'Rules', name: 'rules', icon: BookOpen }
    ]
  },
  {
    name: 'paperwork',
    rows: [
      { route: 'Licences', name: 'licences', icon: IdCard },
      { route: 'Costs', name: 'costs', icon: Coins }
    ]
  },
  {
    name: 'account',
    rows: [
      { route: 'Scoreboard', name: 'scoreboard', icon: Link },
      { route: 'SyncStatus', name: 'sync', icon: RefreshCw },
      { route: 'DeletedSessions', name: 'deleted', icon: ArchiveRestore },
      ...(process.env.EXPO_OS === 'web'
        ? [{ route: 'Install', name: 'install', icon: Smartphone } as const]
        : []),
      { route: 'Settings', name: 'settings', icon: Settings }
    ]
  }
] as const;

export function MoreScreen() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { email, waitingCount } = useMoreScreen();

  return (
    <Screen title={t('route.more')} subtitle={email}>
      {GROUPS.map(group => (
        <Section key={group.name} title={t(`more.group.${group.name}`)}>
          <RowGroup>
            {group.rows.map(({ route, name, icon }) => (
              <ListRow
                key={route}
                icon={icon}
                title={t(`route.${name}`)}
                detail={t(`more.${name}`)}
                onPress={() => navigation.navigate(route)}
              >
                {name === 'sync' && waitingCount > 0 && (
                  <Badge
                    tone="info"
                    label={t('more.waiting', { count: waitingCount })}
                  />
                )}
              </ListRow>
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
