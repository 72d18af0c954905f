import type { Block, VideoBlock } from "@/domain/content/blocks";
import type { TextRange } from "@/domain/highlights/anchors";

// On phones these values cross the bridge to a web view, so they must survive JSON.

export type ActionId =
  | "addToShelf"
  | "followStory"
  | "logIn"
  | "openInBrowser"
  | "openNext"
  | "reloadText"
  | "revealText"
  | "showImages"
  | "showVersions";

export interface LabeledAction {
  id: ActionId;
  label: string;
}

export type DocumentEvent =
  | { type: "ready" }
  | { type: "action"; id: ActionId }
  | { type: "openItem"; itemId: string; isVersion: boolean }
  | { type: "openLink"; url: string }
  | { type: "openImage"; url: string; alt: string; width: number; height: number }
  | { type: "playVideo"; video: VideoBlock }
  | { type: "addHighlight"; range: TextRange; opensNote: boolean }
  | { type: "openHighlight"; highlightId: string }
  | { type: "scroll"; textOffset: number };

export interface Appearance {
  typefaceId: string;
  strongContrast: boolean;
  direction: "ltr" | "rtl";
  interfaceLanguage: string;
  /** Lengths and colours, by the name of their CSS custom property. */
  variables: Record<`--${string}`, string>;
}

interface VersionPill {
  itemId: string;
  name: string;
  initial: string;
  color: string;
  languageCode: string | null;
}

/** Empty parts are left out. */
export type MetadataParts = (string | null | false)[];

export interface HeaderModel {
  sourceName: string;
  title: string;
  /** "compact" is for a long title. "hidden" keeps the title for screen readers only. */
  titleStyle: "full" | "compact" | "hidden";
  metadata: MetadataParts;
  /** Starts with the version on show; empty for a story with one version. */
  pills: VersionPill[];
  morePill: { text: string; label: string } | null;
  /** Empty for a text that is too short to summarize; null until it is known. */
  summary: string[] | null;
}

export interface Notice {
  title: string;
  message: string;
  actions: LabeledAction[];
}

export interface RelatedItem {
  itemId: string;
  text: string;
  attribution: MetadataParts;
}

export interface FooterModel {
  actions: LabeledAction[];
  additions: RelatedItem[];
  earlierArticles: RelatedItem[];
  next: { kicker: string; title: string; metadata: MetadataParts } | null;
}

export interface HighlightMark extends TextRange {
  id: string;
  hasNote: boolean;
}

type LabelKey =
  | "additions"
  | "addNote"
  | "earlier"
  | "enlargeImage"
  | "highlight"
  | "imageFailed"
  | "imageWithheld"
  | "imagesHidden"
  | "loading"
  | "playVideo"
  | "progress"
  | "selection"
  | "showImages"
  | "summary"
  | "summaryOrigin"
  | "table"
  | "watchOnSite";

export interface EmbeddedImage {
  uri: string;
  naturalWidth: number;
  naturalHeight: number;
}

export interface DocumentProps {
  appearance: Appearance;
  labels: Record<LabelKey, string>;
  header: HeaderModel;
  blocks: Block[];
  language: string | null;
  isLoading: boolean;
  /** Shown below the blocks, when they are not the full text. */
  notice: Notice | null;
  footer: FooterModel;
  highlights: HighlightMark[];
  /** The first positive value scrolls to that passage. */
  startOffset: number;
  /** The offset of the passage that is being spoken. */
  spokenOffset: number | null;
  /** The video whose player is open, so that its poster is left out. */
  playingUrl: string | null;
  allowsRemoteImages: boolean;
  isConnected: boolean;
  onEvent: (event: DocumentEvent) => Promise<void>;
  /** Resolves to null when the reader's setting withholds the image. */
  loadImage: (url: string, isExplicit: boolean) => Promise<EmbeddedImage | null>;
}
