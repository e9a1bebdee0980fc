import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share from 'lucide-react-native/icons/share';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useHasUnsentWork } from '@/features/install/hooks/use-unsent-work';

const STEPS = ['menu', 'add', 'open'] as const;

export function InstallSteps({
  method
}: {
  method: 'ios-steps' | 'menu-steps';
}) {
  const { t } = useTranslation('install');
  const hasUnsentWork = useHasUnsentWork();
  const isIos = method === 'ios-steps';
  const icons = {
    menu: isIos ? Share : EllipsisVertical,
    add: SquarePlus,
    open: Target
  };

  return (
    <Section title={t(`steps.${method}.title`)}>
      {/* iOS gives a home-screen app storage of its own. */}
      {isIos && hasUnsentWork && (
        <Notice tone="warning" message={t('iosUnsent')} />
      )}
      <Card className="gap-4">
        {STEPS.map((step, index) => (
          <View key={step} className="flex-row items-center gap-3">
            <IconTile icon={icons[step]} />
            <Text className="flex-1">
              {index + 1}. {t(`steps.${method}.${step}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
