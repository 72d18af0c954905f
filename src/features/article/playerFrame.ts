/** The player may run scripts on its own origin, but may not navigate the app or submit forms. */
export const PLAYER_FRAME_ATTRIBUTES = {
  sandbox: "allow-scripts allow-same-origin allow-presentation allow-popups",
  allow: "autoplay; encrypted-media; fullscreen; picture-in-picture",
  // YouTube refuses to play without a referrer.
  referrerPolicy: "strict-origin-when-cross-origin",
} as const;

export interface PlayerFrameProps {
  embedUrl: string;
  title: string;
  onOpenLink: (url: string) => void;
}
