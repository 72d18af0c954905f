import { View } from "react-native";

import { AVATAR_COLORS, AVATAR_INK } from "@/theme";

import { Text } from "../primitives/Text";

const LEADING_ARTICLE = /^(?:(?:the|les?|la)\s+|l['’]|ال(?=..))/i;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** The same `name` gives the same colour on every device. */
export function getNewsroomColor(name: string): string | undefined {
  let hash = 0;
  for (let index = 0; index < name.length; index++) {
    hash = (hash * 33 + name.charCodeAt(index)) % 65_521;
  }
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

export function getNewsroomInitial(name: string): string {
  return name.replace(LEADING_ARTICLE, "").match(LETTER_OR_DIGIT)?.[0].toUpperCase() ?? "";
}

export function NewsroomAvatar({ name, size = 18 }: { name: string; size?: number }) {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        justifyContent: "center",
        backgroundColor: getNewsroomColor(name),
      }}
    >
      <Text
        variant="kicker"
        isCentered
        allowFontScaling={false}
        style={{ color: AVATAR_INK, fontSize: Math.round(size * 0.54), lineHeight: size }}
      >
        {getNewsroomInitial(name)}
      </Text>
    </View>
  );
}
