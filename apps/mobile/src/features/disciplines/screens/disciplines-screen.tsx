import {
  fullMatchShots,
  type Discipline
} from '@shooting/domain/disciplines/disciplines';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useDisciplineLists } from '@/features/disciplines/hooks/use-discipline-lists';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useAppNavigation } from '@/lib/use-app-navigation';

function DisciplineRow({ discipline }: { discipline: Discipline }) {
  const { t } = useTranslation(['disciplines', 'sessions']);
  const names = useDisciplineNames();
  const navigation = useAppNavigation();
  const { code, name, stages } = discipline;

  return (
    <ListRow
      title={names.discipline(code)}
      detail={[
        t('sessions:shots', { count: fullMatchShots(discipline) }),
        stages.some(({ face }) => !face) && t('unknownFace'),
        discipline.hasUnverifiedFaces && t('unverified'),
        discipline.isArchived && t('archived')
      ]}
      onPress={() =>
        name
          ? navigation.navigate('DisciplineEdit', { id: code })
          : navigation.navigate('DisciplineForm', { from: code })
      }
    />
  );
}

export function DisciplinesScreen() {
  const { t } = useTranslation('disciplines');
  const { own, builtIn } = useDisciplineLists();
  const listRows = (disciplines: readonly Discipline[]) => (
    <RowGroup>
      {disciplines.map(each => (
        <DisciplineRow key={each.code} discipline={each} />
      ))}
    </RowGroup>
  );

  return (
    <Screen>
      {own.length > 0 && <Section title={t('yours')}>{listRows(own)}</Section>}
      <Section title={t('duplicate')}>
        <Text variant="small" tone="muted">
          {t('duplicateHint')}
        </Text>
        {listRows(builtIn)}
      </Section>
    </Screen>
  );
}
