import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import moment from 'moment';
import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { IconButton } from '@/components/ui/button';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import { useFormat } from '@/lib/format/use-format';
import { useColors } from '@/theme/use-theme';

const PLAIN_DATE = 'YYYY-MM-DD';
const A_SUNDAY = '2023-01-01';

export interface CalendarProps {
  value: string | null | undefined;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
}

const CalendarContext = createContext<CalendarProps | null>(null);

function shifted(day: string, amount: number, unit: 'days' | 'months'): string {
  return moment.utc(day).add(amount, unit).format(PLAIN_DATE);
}

function DayCell({ date, state }: { date?: DateData; state?: string }) {
  const calendar = use(CalendarContext);
  const format = useFormat();

  if (!date || !calendar) {
    return null;
  }

  const day = date.dateString;
  const selected = day === calendar.value;
  const restingTone = state === 'today' ? 'accent' : 'ink';

  return (
    <Tappable
      aria-label={format.longDay(day)}
      accessibilityState={{ selected }}
      testID={`day-${day}`}
      disabled={day < (calendar.min ?? day) || day > (calendar.max ?? day)}
      className={classes(
        'h-12 w-full items-center justify-center rounded-md',
        selected && 'bg-primary'
      )}
      onPress={() => calendar.onChange(day)}
    >
      <Text
        numeric
        weight={selected || state === 'today' ? 'bold' : 'regular'}
        tone={selected ? 'onPrimary' : restingTone}
      >
        {date.day}
      </Text>
    </Tappable>
  );
}

const NoHeader = () => null;

/** The library's header knows neither our languages nor a jump of a year. */
function MonthHeader({
  month,
  onMove
}: {
  month: string;
  onMove: (months: number) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <View className="flex-row items-center">
        <IconButton
          repeats
          icon={ChevronsLeft}
          label={t('calendar.previousYear')}
          onPress={() => onMove(-12)}
        />
        <IconButton
          repeats
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          onPress={() => onMove(-1)}
        />
        <Text
          aria-live="polite"
          weight="semibold"
          className="flex-1 text-center"
        >
          {format.month(month)}
        </Text>
        <IconButton
          repeats
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          onPress={() => onMove(1)}
        />
        <IconButton
          repeats
          icon={ChevronsRight}
          label={t('calendar.nextYear')}
          onPress={() => onMove(12)}
        />
      </View>
      <View aria-hidden className="flex-row py-2">
        {Array.from({ length: 7 }, (_, column) => (
          <Text
            key={column}
            variant="caption"
            tone="muted"
            className="flex-1 text-center"
          >
            {format.weekday(
              shifted(A_SUNDAY, format.weekStart + column, 'days')
            )}
          </Text>
        ))}
      </View>
    </>
  );
}

export function DayGrid(props: CalendarProps) {
  const { weekStart } = useFormat();
  const colors = useColors();
  const [month, setMonth] = useState(
    () => props.value || moment().format(PLAIN_DATE)
  );

  return (
    <View>
      <MonthHeader
        month={month}
        onMove={months => setMonth(shifted(month, months, 'months'))}
      />
      <CalendarContext value={props}>
        <Calendar
          key={month}
          initialDate={month}
          firstDay={weekStart}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={DayCell}
          theme={{ calendarBackground: colors.card, weekVerticalMargin: 0 }}
          // Room for six weeks, so the arrows stay under the thumb.
          style={{ height: 6 * 48, paddingLeft: 0, paddingRight: 0 }}
        />
      </CalendarContext>
    </View>
  );
}
