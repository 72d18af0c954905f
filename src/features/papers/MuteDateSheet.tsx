import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components";
import { getEditionDate } from "@/domain/editions/replacement";
import { getMonth, MonthCalendar } from "@/features/archive/MonthCalendar";
import { useCurrentDate } from "@/services/useCurrentDate";

interface MuteDateSheetProps {
  isVisible: boolean;
  date: Date | null;
  onSelect: (date: Date) => void;
  onClose: () => void;
}

export function MuteDateSheet({ isVisible, date, onSelect, onClose }: MuteDateSheetProps) {
  const { t } = useTranslation();
  const today = useCurrentDate();
  const [month, setMonth] = useState(getMonth(today));
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t("papers.mutes.date")}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        minDate={today}
        selectedDate={date && getEditionDate(date)}
        onSelectDate={(selectedDate) => {
          onSelect(parseISO(selectedDate));
          onClose();
        }}
      />
    </Sheet>
  );
}
