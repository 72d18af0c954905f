// The web build has no widget. Phones resolve homeWidget.ios.tsx or homeWidget.android.tsx instead.
import type { WidgetSnapshot } from "./widgetSnapshot";

export function registerWidgetHandler(_loadSnapshot: () => Promise<WidgetSnapshot>): void {}

export async function updateWidget(_snapshot: WidgetSnapshot): Promise<void> {}
