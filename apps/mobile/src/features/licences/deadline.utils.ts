import {
  getDiscreetName,
  type Deadline
} from '@shooting/domain/licences/deadlines';
import { currentFormat } from '@/lib/format/use-format';
import { i18n } from '@/locales/i18n';

/** A reminder's words. They may show on a lock screen, so they hold no paper's number. */
export function describeDeadline(deadline: Deadline) {
  const t = i18n.getFixedT(null, 'licences');
  const date = currentFormat().day(deadline.expiryDate);

  return {
    title: t(`reminder.heading.${deadline.kind}`),
    body:
      deadline.kind === 'document'
        ? t('reminder.body.document', {
            name: getDiscreetName(deadline.document),
            date
          })
        : t(`reminder.body.${deadline.kind}`, {
            class: deadline.licence.class,
            date
          })
  };
}
