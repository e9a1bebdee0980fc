import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SideBySide } from '@/components/ui/side-by-side';
import { useOnboarding } from '@/features/auth/hooks/use-onboarding';
import { MakerList } from '@/features/scoreboard';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useCatalogue } from '@/store/catalogue';

const WEAPONS = ['pistol', 'rifle'] as const;

export function OnboardingScreen() {
  const { t } = useTranslation(['auth', 'scoreboard']);
  const catalogue = useCatalogue();
  const names = useDisciplineNames();
  const {
    discipline,
    setDiscipline,
    busy,
    finish,
    finishAndImport,
    isAskingTargets,
    setIsAskingTargets,
    finishWithMaker,
    leave
  } = useOnboarding();

  if (isAskingTargets) {
    return (
      <Screen
        key="targets"
        title={t('scoreboard:whichTargets')}
        subtitle={t('scoreboard:whichTargetsHint')}
        footer={
          <SideBySide>
            <Button
              variant="secondary"
              label={t('action.back')}
              onPress={() => setIsAskingTargets(false)}
            />
            <Button
              variant="secondary"
              label={t('scoreboard:later')}
              busy={busy}
              onPress={finish}
            />
          </SideBySide>
        }
      >
        <MakerList onChoose={maker => void finishWithMaker(maker)} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('onboarding.title')}
      subtitle={t('onboarding.subtitle')}
      footer={
        <>
          <Button label={t('action.continue')} busy={busy} onPress={finish} />
          <Button
            variant="secondary"
            icon={Link}
            label={t('onboarding.link')}
            onPress={() => setIsAskingTargets(true)}
          />
          <Button
            variant="ghost"
            icon={FileUp}
            label={t('offer', { ns: 'imports' })}
            onPress={finishAndImport}
          />
        </>
      }
    >
      {WEAPONS.map(weapon => (
        <Section key={weapon} title={t(`onboarding.${weapon}`)}>
          <RowGroup role="radiogroup" aria-label={t(`onboarding.${weapon}`)}>
            {catalogue.all
              .filter(each => each.weapon === weapon && !each.isFinal)
              .map(({ code }) => (
                <ChoiceRow
                  key={code}
                  title={names.discipline(code)}
                  selected={code === discipline}
                  onPress={() => setDiscipline(code)}
                />
              ))}
          </RowGroup>
        </Section>
      ))}
      <Button
        variant="ghost"
        label={t('onboarding.otherAccount')}
        onPress={leave}
      />
    </Screen>
  );
}
