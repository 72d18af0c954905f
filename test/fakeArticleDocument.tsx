import { useEffect } from "react";
import { Button, Text, View } from "react-native";

import { getPlainText } from "@/domain/content/blocks";
import type { DocumentProps } from "@/features/article/document/types";

/** Stands in for the DOM component, which needs a web view. Its props are on the root view. */
export default function FakeArticleDocument(props: DocumentProps) {
  const { header, blocks, notice, footer, onEvent } = props;
  const next = footer.next ? [{ id: "openNext", label: footer.next.title } as const] : [];
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the real document reports once
  useEffect(() => void onEvent({ type: "ready" }), []);
  return (
    <View testID="article-document" {...props}>
      <Text role="heading">{header.title}</Text>
      <Text>{getPlainText(blocks)}</Text>
      <Text>{notice?.title}</Text>
      {[...(notice?.actions ?? []), ...footer.actions, ...next].map(({ id, label }) => (
        <Button key={id} title={label} onPress={() => void onEvent({ type: "action", id })} />
      ))}
    </View>
  );
}
