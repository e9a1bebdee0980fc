import { settingsSchema } from '@shooting/domain/schemas/settings.schema';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useSetting } from '@/features/settings/hooks/use-setting';

const USUAL_LEADS = [180, 90, 60, 30, 14, 7, 1];

const longestFirst = (days: number[]) =>
  [...new Set(days)].sort((a, b) => b - a);

export function LeadDaysSection() {
  const { t } = useTranslation('settings');
  const { value: leads, onChange } = useSetting('reminderLeadDays');

  return (
    <Section title={t('reminders.title')}>
      <Card className="gap-2">
        <Text variant="small" tone="soft">
          {t(leads.length > 0 ? 'reminders.intro' : 'reminders.off')}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {longestFirst([...USUAL_LEADS, ...leads]).map(days => {
            const selected = leads.includes(days);
            const toggled = selected
              ? leads.filter(lead => lead !== days)
              : longestFirst([...leads, days]);

            return (
              <Chip
                key={days}
                label={t('reminders.days', { count: days })}
                selected={selected}
                disabled={
                  !settingsSchema.shape.reminderLeadDays.safeParse(toggled)
                    .success
                }
                onPress={() => onChange(toggled)}
              />
            );
          })}
        </View>
      </Card>
    </Section>
  );
}
