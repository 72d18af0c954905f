import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { Fragment, type RefObject, useLayoutEffect, useRef, useState } from "react";
import { Platform, type Role, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDirection } from "@/i18n/direction";
import { createStyles, MIN_TARGET_SIZE } from "@/theme";

import { Divider } from "../primitives/Divider";
import { Icon, type IconComponent } from "../primitives/Icon";
import { IconButton, type IconButtonProps } from "../primitives/IconButton";
import { Text } from "../primitives/Text";
import { Touchable } from "../primitives/Touchable";
import { type AnchorRect, getMenuPosition } from "./menuPosition";
import { ModalLayer } from "./ModalLayer";
import { useArrowKeyFocus } from "./useArrowKeyFocus";

// React Native has no "menuitemradio" role, and ARIA allows no checked state on "menuitem".
const SELECTABLE_ITEM_ROLE = (Platform.OS === "web" ? "menuitemradio" : "menuitem") as Role;
const UNMEASURED_ANCHOR = { x: 0, y: 0, width: 0, height: 0 };

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** Set it, to true or false, on every item of a single choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  count?: number;
  hasDividerAbove?: boolean;
}

interface MenuProps {
  isVisible: boolean;
  onClose: () => void;
  anchorRef: RefObject<View | null>;
  label: string;
  /** Falsy entries are skipped, for conditional items. */
  items: (MenuItem | false | null | undefined)[];
}

export function Menu(props: MenuProps) {
  return props.isVisible ? <MenuPopover {...props} /> : null;
}

/** Spread `menuProps` on a Menu, and give `anchorRef` and `openMenu` to its trigger. */
export function useMenu() {
  const anchorRef = useRef<View>(null);
  const [isVisible, setIsVisible] = useState(false);
  return {
    anchorRef,
    openMenu: () => setIsVisible(true),
    menuProps: { anchorRef, isVisible, onClose: () => setIsVisible(false) },
  };
}

type MenuButtonProps = Pick<MenuProps, "label" | "items"> &
  Partial<Omit<IconButtonProps, "onPress" | "ref">>;

/** An icon button, by default an ellipsis, with its menu. */
export function MenuButton({ items, icon = Ellipsis, ...buttonProps }: MenuButtonProps) {
  const { anchorRef, openMenu, menuProps } = useMenu();
  return (
    <>
      <IconButton
        {...buttonProps}
        ref={anchorRef}
        icon={icon}
        aria-haspopup="menu"
        onPress={openMenu}
      />
      <Menu {...menuProps} label={buttonProps.label} items={items} />
    </>
  );
}

function MenuPopover({ anchorRef, onClose, label, items }: MenuProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const isRtl = useDirection() === "rtl";
  const [anchor, setAnchor] = useState<AnchorRect>();
  const [menuHeight, setMenuHeight] = useState(0);
  useArrowKeyFocus();

  useLayoutEffect(() => {
    anchorRef.current?.measure((_x, _y, anchorWidth, anchorHeight, pageX, pageY) =>
      setAnchor({ x: pageX, y: pageY, width: anchorWidth, height: anchorHeight }),
    );
  }, [anchorRef, width, height]);

  const viewport = { width, height, topInset, bottomInset };
  const { left, ...position } = getMenuPosition(anchor ?? UNMEASURED_ANCHOR, menuHeight, viewport);
  const start = isRtl ? width - left - position.width : left;

  return (
    <ModalLayer label={label} onDismiss={onClose}>
      <View
        onLayout={(event) => setMenuHeight(event.nativeEvent.layout.height)}
        style={[styles.menu, position, { start, opacity: anchor && menuHeight ? 1 : 0 }]}
      >
        <ScrollView role="menu" bounces={false} contentContainerStyle={styles.items}>
          {items.map(
            (item, index) =>
              item && (
                <Fragment key={index}>
                  {item.hasDividerAbove && <Divider style={styles.divider} />}
                  <MenuRow item={item} onClose={onClose} />
                </Fragment>
              ),
          )}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

function MenuRow({ item, onClose }: { item: MenuItem; onClose: () => void }) {
  const styles = useStyles();
  const enabledTone = item.isSelected ? "accent" : "ink";
  const tone = item.isDestructive ? "danger" : enabledTone;
  return (
    <Touchable
      role={item.isSelected === undefined ? "menuitem" : SELECTABLE_ITEM_ROLE}
      aria-checked={item.isSelected}
      disabled={item.disabled}
      feedback="highlight"
      style={styles.row}
      onPress={() => {
        onClose();
        item.onPress();
      }}
    >
      {item.icon && <Icon icon={item.icon} size={19} tone={tone} />}
      <Text variant="input" tone={tone} numberOfLines={2} style={styles.rowLabel}>
        {item.label}
      </Text>
      {item.count !== undefined && (
        <Text variant="metadata" tone="secondary">
          {item.count}
        </Text>
      )}
      {item.isSelected && <Icon icon={Check} size={18} tone="accent" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, shadow }) => ({
  menu: {
    position: "absolute",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  items: { padding: spacing.xs },
  divider: { marginVertical: spacing.xs, marginHorizontal: spacing.md },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: spacing.sm,
  },
  rowLabel: { flex: 1, fontSize: 15 },
}));
