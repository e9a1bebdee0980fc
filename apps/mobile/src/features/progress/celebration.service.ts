import type { Celebration } from '@shooting/domain/progress/celebration';
import { AccessibilityInfo } from 'react-native';
import { createProgressWords } from '@/features/progress/progress-words.utils';
import { currentDisciplineNames } from '@/lib/discipline-names';
import { currentFormat } from '@/lib/format/use-format';
import { i18n } from '@/locales/i18n';
import { haptic } from '@/platform/haptics';
import { notifications } from '@/platform/notifications';

/** A celebration in words. A record leads, and a goal that comes with it gets a line. */
export function describeCelebration({ records, goals }: Celebration) {
  const t = i18n.getFixedT(null, 'progress');
  const format = currentFormat();
  const words = createProgressWords(t, format, currentDisciplineNames());
  const [record] = records;
  const [reached] = goals;
  const goalLines = goals.map(({ goal }) =>
    t('celebration.goal', { total: format.editable(goal.total) })
  );

  if (record) {
    const { mark, previous } = record;

    return {
      sessionId: mark.result.id,
      title: t('celebration.title'),
      discipline: words.discipline(mark.course),
      name: words.record(mark),
      value: words.value(mark),
      lines: [words.beat(mark, previous), ...goalLines]
    };
  }

  return (
    reached && {
      sessionId: reached.result.id,
      title: t('celebration.goalTitle'),
      discipline: words.discipline(reached.result.course),
      name: words.course(reached.result.course),
      value: words.score(reached.result.total, reached.result.course),
      lines: goalLines
    }
  );
}

/** The haptic, the spoken word and the notification that go with a celebration. */
export async function announceCelebration(
  userId: string,
  {
    sessionId,
    title,
    lines,
    ...facts
  }: NonNullable<ReturnType<typeof describeCelebration>>
): Promise<void> {
  const body = i18n.t('celebration.notification', {
    ns: 'progress',
    ...facts,
    beat: lines.join('. ')
  });

  haptic('success');
  AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);

  if ((await notifications.permission()) === 'undetermined') {
    await notifications.requestPermission();
  }

  await notifications.show({
    userId,
    id: `record/${sessionId}`,
    path: `sessions/${sessionId}`,
    title,
    body
  });
}
