import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldFrame } from '@/components/ui/field-frame';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { WorkProgress } from '@/components/ui/work-progress';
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
      <WorkProgress
        label={t('export.writing')}
        share={shareDone}
        onCancel={cancel}
      />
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
