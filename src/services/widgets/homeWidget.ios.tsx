import { Rectangle, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import { createWidget, type WidgetEnvironment } from "expo-widgets";

import { WIDGET_NAME, type WidgetSnapshot } from "./widgetSnapshot";

/**
 * The "widget" directive compiles this function to a string that the extension evaluates, so it
 * can refer only to its parameters and to @expo/ui. `snapshot` is empty in the placeholder state.
 */
function PaperWidget(snapshot: Partial<WidgetSnapshot>, environment: WidgetEnvironment) {
  "widget";
  const colors = environment.colorScheme === "dark" ? snapshot.darkColors : snapshot.lightColors;
  if (!colors) return <Spacer modifiers={[containerBackground("clear", "widget")]} />;
  const isSmall = environment.widgetFamily === "systemSmall";

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "topLeading" }),
        containerBackground(colors.surface, "widget"),
        accessibilityElement("combine"),
        widgetURL(snapshot.url ?? ""),
      ]}
    >
      <Text
        modifiers={[
          font({ textStyle: "footnote", weight: "heavy", design: "serif" }),
          foregroundStyle(colors.ink),
          lineLimit(1),
        ]}
      >
        {snapshot.paperName}
      </Text>
      <Rectangle modifiers={[frame({ height: 2 }), foregroundStyle(colors.ink)]} />
      <Rectangle modifiers={[frame({ height: 0.5 }), foregroundStyle(colors.ink)]} />
      <Text
        modifiers={[
          font({ textStyle: isSmall ? "subheadline" : "title3", weight: "bold", design: "serif" }),
          foregroundStyle(colors.ink),
          padding({ top: 4 }),
          layoutPriority(1),
        ]}
      >
        {snapshot.headline}
      </Text>
      <Text
        modifiers={[
          font({ textStyle: "caption2" }),
          foregroundStyle(colors.secondaryInk),
          lineLimit(1),
        ]}
      >
        {snapshot.detail}
      </Text>
      <Spacer minLength={0} />
      <Text
        modifiers={[
          font({ textStyle: "caption", weight: "semibold" }),
          foregroundStyle(colors.accent),
          lineLimit(1),
          layoutPriority(2),
        ]}
      >
        {snapshot.status}
      </Text>
    </VStack>
  );
}

const widget = createWidget(WIDGET_NAME, PaperWidget);

/** WidgetKit redraws from the stored snapshot without starting the application. */
export function registerWidgetHandler(): void {}

export async function updateWidget(snapshot: WidgetSnapshot): Promise<void> {
  widget.updateSnapshot(snapshot);
}
