import { foldText } from "@/domain/text/foldText";
import { getDisplayHost } from "@/domain/urls";

const MAX_PILL_LENGTH = 20;
const TITLE_SEPARATOR_PATTERN = / [-–—|>»·/] |:{1,2} /;
const MIN_NAME_LENGTH = 3;

export function getSourceTitle(source: { title: string; url: string }): string {
  return source.title || getDisplayHost(source.url);
}

/** Reduces a long feed title such as "World news | The Guardian" to the part that names the site. */
export function getNewsroomName(sourceTitle: string, newsroomKey: string): string {
  if (sourceTitle.length <= MAX_PILL_LENGTH) return sourceTitle;
  const label = foldText(newsroomKey.split(".", 1)[0] ?? "").replaceAll(" ", "");
  const isSiteName = (part: string) => {
    const name = foldText(part).replaceAll(" ", "");
    return (
      Math.min(name.length, label.length) >= MIN_NAME_LENGTH &&
      (label.startsWith(name) || name.includes(label))
    );
  };
  return sourceTitle.split(TITLE_SEPARATOR_PATTERN).find(isSiteName)?.trim() ?? sourceTitle;
}
