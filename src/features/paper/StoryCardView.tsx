import type { TFunction } from "i18next";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions, View, type GestureResponderEvent } from "react-native";

import { IconButton, Touchable, useMenu } from "@/components";
import type { StoryCard } from "@/domain/editions/types";
import { READ_LATER_SHELF_ID, SAVED_SHELF_ID } from "@/domain/library";
import { NewsroomPills } from "@/features/stories/NewsroomPills";
import { StoryImage } from "@/features/stories/StoryImage";
import { useFormatters } from "@/i18n/useFormatters";
import { createStyles } from "@/theme";

import { type CardVariant, getImageSize } from "./arrangeRows";
import type { CardActions } from "./cardActions";
import { CardContent, CardMetadata } from "./CardContent";
import { CardMenu } from "./CardMenu";
import { getCardElementId } from "./cardElementId";
import { describeCard } from "./describeCard";

const PILL_WIDTH = 145;
const IS_WEB = Platform.OS === "web";

export interface StoryCardViewProps {
  card: StoryCard;
  variant: CardVariant;
  width: number;
  actions: CardActions;
}

/** On a phone the card is one screen-reader stop, so its pills and menu become its actions. */
function getAccessibilityActionProps({ card, actions }: StoryCardViewProps, t: TFunction) {
  const commands = [
    ...card.versions.slice(1).map((version) => ({
      label: t("paper.versions.open", { name: version.sourceName }),
      run: () => actions.openVersion(version),
    })),
    {
      label: t(card.isRead ? "paper.actions.markUnread" : "paper.actions.markRead"),
      run: () => actions.toggleRead(card),
    },
    ...([READ_LATER_SHELF_ID, SAVED_SHELF_ID] as const).map((shelfId) => ({
      label: t(`paper.shelves.${shelfId}.add`),
      run: () => actions.addToShelf({ shelfId, item: card.lead }),
    })),
  ];
  return {
    accessibilityActions: commands.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }: { nativeEvent: { actionName: string } }) =>
      commands.find(({ label }) => label === nativeEvent.actionName)?.run(),
  };
}

export const StoryCardView = memo(function StoryCardView(props: StoryCardViewProps) {
  const { card, variant, width, actions } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const { kicker, metadata } = describeCard(card, variant, t, formatters);
  const labelParts = [card.lead.title, kicker ?? "", card.lead.sourceName, metadata];
  const { anchorRef, openMenu, menuProps } = useMenu();
  const openLead = () => actions.openVersion(card.lead);
  const isWideLead = variant === "wideLead";
  const imageSize = getImageSize(variant, width);
  const { fontScale } = useWindowDimensions();
  const footerWidth = (isWideLead ? width - imageSize.width : width) / fontScale;
  const hasMenuButton = variant !== "tile" && variant !== "line";
  const image = variant !== "line" && (
    <StoryImage
      item={card.lead}
      {...imageSize}
      isDimmed={card.isRead}
      hasFallback={variant === "tile"}
    />
  );

  function openContextMenu(event: GestureResponderEvent): void {
    event.preventDefault();
    openMenu();
  }

  return (
    <View role="article" style={[{ width }, isWideLead && styles.wideLead]}>
      {isWideLead && (
        <Touchable aria-hidden tabIndex={-1} onPress={openLead}>
          {image}
        </Touchable>
      )}
      <View style={isWideLead && styles.wideLeadText}>
        <Touchable
          aria-label={formatters.formatList(labelParts.filter(Boolean))}
          {...(IS_WEB
            ? { onContextMenu: openContextMenu, dataSet: { cardLink: true } }
            : getAccessibilityActionProps(props, t))}
          id={getCardElementId(card)}
          onPress={openLead}
          onLongPress={openMenu}
          style={[styles.link, variant === "row" && styles.rowLink]}
        >
          {!isWideLead && image}
          <CardContent {...{ card, variant, kicker, metadata }} />
        </Touchable>
        <View ref={anchorRef} aria-hidden={!IS_WEB} style={styles.footer}>
          <NewsroomPills
            versions={card.versions}
            maxVisibleCount={
              hasMenuButton ? Math.max(1, Math.floor((footerWidth - 50) / PILL_WIDTH)) : 1
            }
            onSelect={actions.openVersion}
            style={styles.pills}
          />
          {variant === "line" && <CardMetadata card={card} metadata={metadata} />}
          {hasMenuButton && (
            <IconButton
              icon={Ellipsis}
              size={18}
              tone="secondary"
              label={t("paper.actions.menu")}
              aria-haspopup="menu"
              onPress={openMenu}
              style={variant === "column" ? styles.raisedMenuButton : styles.menuButton}
            />
          )}
        </View>
      </View>
      {menuProps.isVisible && <CardMenu {...menuProps} card={card} actions={actions} />}
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  wideLead: { flexDirection: "row", alignItems: "center", gap: 28 },
  wideLeadText: { flex: 1 },
  link: { gap: 10 },
  rowLink: { flexDirection: "row-reverse", gap: spacing.lg },
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginTop: spacing.sm },
  pills: { flex: 1 },
  menuButton: { marginVertical: -spacing.sm, marginStart: -spacing.md, marginEnd: -13 },
  // Beside the metadata, so that two pills fit on one line of a column.
  raisedMenuButton: { position: "absolute", top: -38, end: -13 },
}));
