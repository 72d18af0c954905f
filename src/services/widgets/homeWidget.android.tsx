import {
  FlexWidget,
  type HexColor,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
  type WidgetInfo,
} from "react-native-android-widget";

import { WIDGET_NAME, type WidgetColors, type WidgetSnapshot } from "./widgetSnapshot";

/** Base name of the font file that app.json copies into the Android project. */
const SERIF_FONT = "Literata_700Bold";
const SMALL_WIDGET_WIDTH = 220;
/** The height of the padding, the masthead and the two footer lines. */
const RESERVED_HEIGHT = 94;

interface PaperWidgetProps {
  snapshot: WidgetSnapshot;
  colors: WidgetColors;
  size: Pick<WidgetInfo, "width" | "height">;
}

/** The library calls this as a plain function and draws the result, so it cannot use hooks. */
function PaperWidget({ snapshot, colors, size }: PaperWidgetProps) {
  const { surface, ink, secondaryInk, accent } = colors as Record<keyof WidgetColors, HexColor>;
  const fontSize = size.width < SMALL_WIDGET_WIDTH ? 14 : 18;
  const lineHeight = Math.round(fontSize * 1.3);
  const width = "match_parent";
  // The views are drawn detached from a window, where start and end always resolve left to right.
  const line = { width, textAlign: snapshot.isRightToLeft ? "right" : "left" } as const;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: snapshot.url }}
      accessibilityLabel={[snapshot.paperName, snapshot.headline, snapshot.detail, snapshot.status]
        .filter(Boolean)
        .join(". ")}
      style={{ width, height: width, padding: 14, borderRadius: 20, backgroundColor: surface }}
    >
      <TextWidget
        text={snapshot.paperName}
        maxLines={1}
        truncate="END"
        style={{ ...line, fontFamily: SERIF_FONT, fontSize: 13, color: ink }}
      />
      <FlexWidget style={{ width, height: 2, marginTop: 2, backgroundColor: ink }} />
      <FlexWidget style={{ width, height: 1, marginTop: 2, backgroundColor: ink }} />
      <FlexWidget style={{ width, flex: 1, marginTop: 6 }}>
        <TextWidget
          text={snapshot.headline}
          maxLines={Math.max(1, Math.floor((size.height - RESERVED_HEIGHT) / lineHeight))}
          truncate="END"
          style={{ ...line, fontFamily: SERIF_FONT, fontSize, lineHeight, color: ink }}
        />
        <TextWidget
          text={snapshot.detail}
          maxLines={1}
          truncate="END"
          style={{ ...line, fontSize: 11, color: secondaryInk }}
        />
      </FlexWidget>
      <TextWidget
        text={snapshot.status}
        maxLines={1}
        truncate="END"
        style={{ ...line, fontSize: 12, fontWeight: "600", color: accent }}
      />
    </FlexWidget>
  );
}

function renderVariants(snapshot: WidgetSnapshot, size: WidgetInfo) {
  return {
    light: <PaperWidget snapshot={snapshot} colors={snapshot.lightColors} size={size} />,
    dark: <PaperWidget snapshot={snapshot} colors={snapshot.darkColors} size={size} />,
  };
}

/** The launcher starts this handler, without any screen, when a widget is added or resized. */
export function registerWidgetHandler(loadSnapshot: () => Promise<WidgetSnapshot>): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === "WIDGET_DELETED") return;
    renderWidget(renderVariants(await loadSnapshot(), widgetInfo));
  });
}

export function updateWidget(snapshot: WidgetSnapshot): Promise<void> {
  return requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (widgetInfo) => renderVariants(snapshot, widgetInfo),
  });
}
