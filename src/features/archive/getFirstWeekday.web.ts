/** Firefox lacks the method. `firstDay` is 1 for Monday and 7 for Sunday. */
type WeekLocale = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** expo-localization reports no first weekday in a browser. */
export function getFirstWeekday(): number {
  const locale: WeekLocale = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}
