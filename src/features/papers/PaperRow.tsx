import { useNavigation } from "@react-navigation/native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import BookOpen from "lucide-react-native/icons/book-open";
import Lock from "lucide-react-native/icons/lock";
import Newspaper from "lucide-react-native/icons/newspaper";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { announce, ListRow, MenuButton, NamePrompt, Text } from "@/components";
import { deletePaper, movePaper, restorePaper, updatePaper } from "@/database/repositories/papers";
import type { Paper } from "@/domain/papers/paper";
import { openTab } from "@/features/navigation/navigationRef";
import { useUndoableAction } from "@/features/undo/useUndoableAction";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";
import { useServices } from "@/services/ServicesContext";

import { createNameSchema } from "./paperForm";
import { usePaperName } from "./usePapers";

const MAX_SHOWN_KEYWORD_COUNT = 3;

interface PaperRowProps {
  paper: Paper;
  papers: Paper[];
  unreadCount: number;
}

export function PaperRow({ paper, papers, unreadCount }: PaperRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const { formatList, formatMetadata } = useFormatters();
  const getPaperName = usePaperName();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = getPaperName(paper);
  const index = papers.indexOf(paper);
  const otherNames = papers.filter((other) => other !== paper).map(getPaperName);

  const move = useAction(async (_, offset: number) => {
    await movePaper(database, paper.id, offset);
    announce(t("papers.moved", { name, position: index + offset + 1, total: papers.length }));
  });
  const { mutate: removePaper } = useUndoableAction(async () => {
    await deletePaper(database, paper.id);
    return { message: t("papers.deleted", { name }), undo: () => restorePaper(database, paper) };
  });

  const menuItems = [
    {
      label: t("papers.open"),
      icon: BookOpen,
      onPress: () => openTab("Paper", { paperId: paper.id }),
    },
    { label: t("common.rename"), icon: Pencil, onPress: () => setIsRenaming(true) },
    index > 0 && { label: t("papers.moveUp"), icon: ArrowUp, onPress: () => move.mutate(-1) },
    index < papers.length - 1 && {
      label: t("papers.moveDown"),
      icon: ArrowDown,
      onPress: () => move.mutate(1),
    },
    paper.isThemed && {
      label: t("common.delete"),
      icon: Trash,
      isDestructive: true,
      hasDividerAbove: true,
      onPress: () => removePaper(),
    },
  ];
  const contents = formatMetadata([
    t("sources.count", { count: paper.sourceIds.length }),
    formatList(paper.topicKeywords.slice(0, MAX_SHOWN_KEYWORD_COUNT)),
  ]);

  return (
    <>
      <ListRow
        icon={paper.isOverLimit ? Lock : Newspaper}
        title={name}
        subtitle={paper.isOverLimit ? t("papers.paused") : contents}
        accessory={
          unreadCount > 0 && (
            <Text variant="control" tone="accent" style={{ maxWidth: "35%" }}>
              {t("papers.unread", { count: unreadCount })}
            </Text>
          )
        }
        trailing={
          <MenuButton
            label={t("papers.actions", { name })}
            items={menuItems}
            style={{ marginEnd: -11 }}
          />
        }
        onPress={() => navigation.navigate("PaperEditor", { paperId: paper.id })}
      />
      <NamePrompt
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={t("papers.renameTitle")}
        initialValue={name}
        validate={(text) =>
          createNameSchema(t, otherNames).safeParse(text).error?.issues[0]?.message
        }
        onSubmit={(text) => text !== name && updatePaper(database, paper.id, { name: text })}
      />
    </>
  );
}
