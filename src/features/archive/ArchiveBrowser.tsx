import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorState, ListSkeleton } from "@/components";
import { getMonthEditions, type ArchiveRange } from "@/database/repositories/archive";
import type { Edition } from "@/domain/editions/types";
import { canOpenArchiveDay } from "@/domain/entitlements/policy";
import { useFormatters } from "@/i18n/useFormatters";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { useCurrentDate } from "@/services/useCurrentDate";
import { useIsUnlocked } from "@/stores/settingsStore";
import { createStyles, useBreakpoint } from "@/theme";

import type { DayMark } from "./CalendarDay";
import { DayEditions } from "./DayEditions";
import { getMonth, MonthCalendar } from "./MonthCalendar";

const TWO_COLUMN_WIDTH = 720;

interface ArchiveBrowserProps {
  range: ArchiveRange;
  /** The paper whose editions are listed first. */
  paperId: string | undefined;
}

/** The calendar, with the chosen day's editions below it or, in a wide pane, beside it. */
export function ArchiveBrowser({ range, paperId }: ArchiveBrowserProps) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const styles = useStyles();
  const isUnlocked = useIsUnlocked();
  const hasTwoColumns = useBreakpoint("wide").contentWidth >= TWO_COLUMN_WIDTH;
  const [month, setMonth] = useState(getMonth(range.lastDate));
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const editionsQuery = useDatabaseQuery({
    queryKey: ["monthEditions", month],
    topics: ["editions"],
    read: (database) => getMonthEditions(database, month),
  });
  const editions = editionsQuery.data ?? [];
  const isChosenInMonth = chosenDate !== null && getMonth(chosenDate) === month;
  const selectedDate = isChosenInMonth ? chosenDate : (editions[0]?.date ?? `${month}-01`);
  const today = useCurrentDate();
  const isLocked = (edition: Edition) =>
    !canOpenArchiveDay(new Date(edition.builtAt), parseISO(today), isUnlocked);
  const getDayEditions = (day: string) => editions.filter(({ date }) => date === day);

  function createMark(date: string): DayMark {
    const dayEditions = getDayEditions(date);
    const count = t("archive.editionCount", { count: dayEditions.length });
    return dayEditions.every(isLocked)
      ? { description: formatList([count, t("archive.locked")]), isLocked: true }
      : { description: count, isLocked: false };
  }

  function renderDay() {
    if (editionsQuery.isError) return <ErrorState onRetry={editionsQuery.refetch} />;
    if (editionsQuery.isPending) return <ListSkeleton rowCount={2} />;
    const dayEditions = getDayEditions(selectedDate).sort(
      (first, second) => Number(second.paperId === paperId) - Number(first.paperId === paperId),
    );
    return <DayEditions date={selectedDate} editions={dayEditions} isLocked={isLocked} />;
  }

  const dates = [...new Set(editions.map(({ date }) => date))];
  return (
    <View style={hasTwoColumns ? styles.columns : styles.stack}>
      <View style={hasTwoColumns && styles.calendarColumn}>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          selectedDate={editionsQuery.isPending ? null : selectedDate}
          onSelectDate={setChosenDate}
          minDate={`${getMonth(range.firstDate)}-01`}
          maxDate={range.lastDate > today ? range.lastDate : today}
          marks={new Map(dates.map((date) => [date, createMark(date)]))}
        />
      </View>
      <View style={hasTwoColumns && styles.dayColumn}>{renderDay()}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stack: { gap: spacing.lg },
  columns: { flexDirection: "row", gap: spacing.xxxl, paddingTop: spacing.sm },
  calendarColumn: { width: 364 },
  dayColumn: { flex: 1, paddingTop: spacing.sm },
}));
