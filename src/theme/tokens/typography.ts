import type { FontWeight } from "../typefaces/types";

export type FontRole = "reading" | "control";

/** CSS families for the scripts that the bundled typefaces lack. */
export const SYSTEM_FONT_STACK = '"Noto Sans Arabic", system-ui, sans-serif';

interface TextToken {
  role: FontRole;
  weight: FontWeight;
  fontSize: number;
  lineHeight: number;
}

export const TEXT_TOKENS = {
  display: { role: "reading", weight: 800, fontSize: 34, lineHeight: 40 },
  masthead: { role: "reading", weight: 800, fontSize: 28, lineHeight: 34 },
  leadHeadline: { role: "reading", weight: 700, fontSize: 23, lineHeight: 28 },
  headline: { role: "reading", weight: 600, fontSize: 17, lineHeight: 23 },
  body: { role: "reading", weight: 400, fontSize: 18, lineHeight: 28 },
  standfirst: { role: "reading", weight: 400, fontSize: 15, lineHeight: 22 },
  title: { role: "control", weight: 600, fontSize: 17, lineHeight: 22 },
  button: { role: "control", weight: 600, fontSize: 16, lineHeight: 21 },
  input: { role: "control", weight: 500, fontSize: 16, lineHeight: 21 },
  label: { role: "control", weight: 600, fontSize: 15, lineHeight: 20 },
  paragraph: { role: "control", weight: 500, fontSize: 14, lineHeight: 20 },
  control: { role: "control", weight: 600, fontSize: 13, lineHeight: 18 },
  kicker: { role: "control", weight: 600, fontSize: 12, lineHeight: 16 },
  metadata: { role: "control", weight: 500, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextToken>;

export type TextVariant = keyof typeof TEXT_TOKENS;
