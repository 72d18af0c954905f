import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfWeek } from "date-fns/startOfWeek";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Calendar } from "react-native-calendars";

import { announce, IconButton, Text } from "@/components";
import { useFormatters } from "@/i18n/useFormatters";
import { createStyles } from "@/theme";

import { CalendarDay, DaySelectionContext, type DaySelection } from "./CalendarDay";
import { getFirstWeekday } from "./getFirstWeekday";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 1 };

interface MonthCalendarProps extends DaySelection {
  /** The month on screen, as "yyyy-MM". */
  month: string;
  onMonthChange: (month: string) => void;
}

export function getMonth(date: string): string {
  return date.slice(0, "yyyy-MM".length);
}

function WeekdayHeader() {
  const { formatWeekday } = useFormatters();
  const styles = useStyles();
  const firstDay = addDays(startOfWeek(new Date(), { weekStartsOn: 0 }), getFirstWeekday());
  return (
    <View aria-hidden style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          variant="metadata"
          tone="secondary"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.weekday}
        >
          {formatWeekday(addDays(firstDay, index))}
        </Text>
      ))}
    </View>
  );
}

/** One month in the app's theme and language. It extends over the gutter to fit 44-point days. */
export function MonthCalendar({ month, onMonthChange, ...selection }: MonthCalendarProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const styles = useStyles();
  const { minDate, maxDate } = selection;
  const monthStart = parseISO(month);

  function addToMonth(monthCount: number): void {
    const nextMonthStart = addMonths(monthStart, monthCount);
    onMonthChange(format(nextMonthStart, "yyyy-MM"));
    announce(formatMonth(nextMonthStart));
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="leadHeadline" headingLevel={2} style={styles.title}>
          {formatMonth(monthStart)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          isDirectional
          label={t("archive.previousMonth")}
          disabled={minDate !== undefined && month <= getMonth(minDate)}
          onPress={() => addToMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          isDirectional
          label={t("archive.nextMonth")}
          disabled={maxDate !== undefined && month >= getMonth(maxDate)}
          onPress={() => addToMonth(1)}
        />
      </View>
      <View role="radiogroup" aria-label={formatMonth(monthStart)} style={styles.days}>
        <DaySelectionContext value={selection}>
          {/* Keyed, because the library announces a change of its own month in English. */}
          <Calendar
            key={month}
            current={`${month}-01`}
            firstDay={getFirstWeekday()}
            hideExtraDays
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        </DaySelectionContext>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: "row", alignItems: "center", marginEnd: -11 },
  title: { flex: 1 },
  days: { marginHorizontal: -14 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: "row", paddingVertical: spacing.sm },
  weekday: { flex: 1 },
}));
