import { PLAYER_FRAME_ATTRIBUTES, type PlayerFrameProps } from "./playerFrame";

export function PlayerView({ embedUrl, title }: PlayerFrameProps) {
  // A frame of the app's own origin could lift its sandbox.
  if (new URL(embedUrl).origin === location.origin) return null;
  return (
    <iframe
      {...PLAYER_FRAME_ATTRIBUTES}
      src={embedUrl}
      title={title}
      style={{ width: "100%", height: "100%", border: 0 }}
    />
  );
}
