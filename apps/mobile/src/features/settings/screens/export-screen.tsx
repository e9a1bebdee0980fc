import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldFrame } from '@/components/ui/field-frame';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import type { ExportKind } from '@/features/settings/export.service';
import { useExport } from '@/features/settings/hooks/use-export';

export function ExportScreen() {
  const { t } = useTranslation('settings');
  const {
    decimalMark,
    setDecimalMark,
    isComplete,
    running,
    shareDone,
    start,
    cancel
  } = useExport();

  const button = (kind: ExportKind) =>
    running === kind ? (
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-2">
          <Text variant="small" tone="soft">
            {t('export.writing')}
          </Text>
          <ProgressBar label={t('export.writing')} share={shareDone} />
        </View>
        <Button variant="ghost" label={t('action.cancel')} onPress={cancel} />
      </View>
    ) : (
      <Button
        variant="secondary"
        icon={Download}
        label={t(`export.${kind}.button`)}
        disabled={running !== undefined}
        onPress={() => start(kind)}
      />
    );

  return (
    <Screen>
      {!isComplete && (
        <Notice tone="warning" message={t('export.incomplete')} />
      )}
      <Section title={t('export.copyTitle')}>
        <Card>
          <Text tone="soft">{t('export.copyIntro')}</Text>
          {button('everything')}
        </Card>
      </Section>
      <Section title={t('export.tablesTitle')}>
        <Card>
          <FieldFrame label={t('export.numbers')}>
            <Segments
              label={t('export.numbers')}
              value={decimalMark}
              onChange={setDecimalMark}
              options={[
                { value: ',', label: t('export.comma') },
                { value: '.', label: t('export.point') }
              ]}
            />
          </FieldFrame>
          {button('sessions')}
          {button('shots')}
        </Card>
      </Section>
    </Screen>
  );
}
