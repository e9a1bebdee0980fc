import type { BeatenRecord } from '@shooting/domain/progress/celebration';
import { AccessibilityInfo } from 'react-native';
import { progressWords } from '@/features/progress/progress-words.utils';
import { currentDisciplineNames } from '@/lib/discipline-names';
import { currentFormat } from '@/lib/format/use-format';
import { i18n } from '@/locales/i18n';
import { haptic } from '@/platform/haptics';
import { notifications } from '@/platform/notifications';

/** The haptic, the spoken word and the notification that go with a celebration. */
export async function announceRecord(
  userId: string,
  { mark, previous }: BeatenRecord
): Promise<void> {
  const t = i18n.getFixedT(null, 'progress');
  const words = progressWords(t, currentFormat(), currentDisciplineNames());
  const title = t('celebration.title');
  const body = t('celebration.notification', {
    discipline: words.discipline(mark.course),
    name: words.record(mark),
    value: words.value(mark),
    beat: words.beat(mark, previous)
  });

  haptic('success');
  AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);

  if ((await notifications.permission()) === 'undetermined') {
    await notifications.requestPermission();
  }

  await notifications.show({
    userId,
    id: `record/${mark.result.id}`,
    path: `sessions/${mark.result.id}`,
    title,
    body
  });
}
