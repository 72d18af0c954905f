import type { WidgetSnapshot } from "@/services/widgets/widgetSnapshot";

export function createWidgetSnapshot(overrides: Partial<WidgetSnapshot> = {}): WidgetSnapshot {
  return {
    paperName: "Morning",
    headline: "Pier reopens",
    detail: "Harbour Times",
    status: "2 unread stories",
    url: "endpaper://article/top?editionId=1",
    isRightToLeft: false,
    lightColors: { surface: "#FAF8F3", ink: "#1C1F21", secondaryInk: "#595D61", accent: "#006B66" },
    darkColors: { surface: "#1B1D1E", ink: "#ECEAE5", secondaryInk: "#A9ACAE", accent: "#5CCFC6" },
    ...overrides,
  };
}
