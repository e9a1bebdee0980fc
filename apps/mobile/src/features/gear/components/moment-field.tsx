import type { Firing } from '@shooting/domain/gear/gear-usage';
import { getTimeAfter, isShotBefore } from '@shooting/domain/gear/moments';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/ui/chip';
import { FieldFrame, type FieldProps } from '@/components/ui/field-frame';
import { useFormat } from '@/lib/format/use-format';

interface Props extends Pick<FieldProps, 'error' | 'attention'> {
  /** Of the entry's day, oldest first. */
  sessions: readonly Firing[];
  value: string | undefined;
  onChange: (time: string) => void;
}

/** Asks which of a day's sessions came before an entry. A day without one needs no answer. */
export function MomentField({ sessions, value, onChange, ...frame }: Props) {
  const { t } = useTranslation('gear');
  const format = useFormat();
  const starts = uniqBy(sessions, ({ shotAt }) => shotAt);
  const count = sessions.length;
  const options = [
    { value: 'start', label: t('moment.before', { count }) },
    ...starts.slice(0, -1).map(session => ({
      value: getTimeAfter(session),
      label: t('moment.afterTime', { time: format.time(session.shotAt) })
    })),
    { value: 'end', label: t('moment.after', { count }) }
  ];
  const place = value
    ? starts.filter(each => isShotBefore(each, { date: each.day, time: value }))
        .length
    : -1;

  return count === 0 ? null : (
    <FieldFrame label={t('moment.label')} {...frame}>
      <ChipRow
        wrap
        label={t('moment.label')}
        options={options}
        value={options[place]?.value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
