import { parseISO } from "date-fns/parseISO";
import Lock from "lucide-react-native/icons/lock";
import { createContext, use } from "react";
import { View } from "react-native";
import type { DateData } from "react-native-calendars";

import { Icon, Text, Touchable } from "@/components";
import { getEditionDate } from "@/domain/editions/replacement";
import { useFormatters } from "@/i18n/useFormatters";
import { createStyles, MIN_TARGET_SIZE } from "@/theme";

export interface DayMark {
  /** Read out after the date. */
  description: string;
  isLocked: boolean;
}

/** Dates are local calendar days, as "yyyy-MM-dd". */
export interface DaySelection {
  selectedDate: string | null;
  onSelectDate: (date: string) => void;
  minDate?: string;
  maxDate?: string;
  marks?: ReadonlyMap<string, DayMark>;
}

export const DaySelectionContext = createContext<DaySelection | null>(null);

export function CalendarDay({ date }: { date?: DateData }) {
  const { formatDateline, formatList, formatNumber } = useFormatters();
  const styles = useStyles();
  const selection = use(DaySelectionContext);
  if (!date || !selection) return null;

  const { dateString } = date;
  const { minDate = dateString, maxDate = dateString } = selection;
  const mark = selection.marks?.get(dateString);
  const isSelected = dateString === selection.selectedDate;
  const isToday = dateString === getEditionDate(new Date());
  const isEmphasized = mark ? !mark.isLocked : !selection.marks;
  const restingTone = isEmphasized ? "ink" : "secondary";
  const tone = isSelected ? "inverse" : restingTone;
  const dateline = formatDateline(parseISO(dateString));

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={mark ? formatList([dateline, mark.description]) : dateline}
      disabled={dateString < minDate || dateString > maxDate}
      onPress={() => selection.onSelectDate(dateString)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text variant={isEmphasized ? "label" : "paragraph"} tone={tone} maxFontSizeMultiplier={1.3}>
        {formatNumber(date.day)}
      </Text>
      <View style={styles.mark}>
        {mark?.isLocked && <Icon icon={Lock} size={10} tone={tone} />}
        {mark?.isLocked === false && <View style={[styles.dot, isSelected && styles.inverseDot]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  day: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: "transparent",
  },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  mark: { position: "absolute", bottom: 2, height: 10, justifyContent: "center" },
  dot: { width: 5, height: 5, borderRadius: radius.full, backgroundColor: colors.accent },
  inverseDot: { backgroundColor: colors.onAccent },
}));
