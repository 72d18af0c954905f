/** Must equal the widget's name in both plugin entries of app.json. */
export const WIDGET_NAME = "PaperWidget";

export interface WidgetColors {
  surface: string;
  ink: string;
  secondaryInk: string;
  accent: string;
}

/**
 * Everything that a widget draws, already translated, since it cannot run the application's code.
 * No field is nullable: iOS stores the snapshot in UserDefaults, which rejects null.
 */
export interface WidgetSnapshot {
  paperName: string;
  headline: string;
  /** The newsroom of the headline, or the story count of a finished paper. May be empty. */
  detail: string;
  /** The unread count or the next action. */
  status: string;
  url: string;
  isRightToLeft: boolean;
  lightColors: WidgetColors;
  darkColors: WidgetColors;
}
