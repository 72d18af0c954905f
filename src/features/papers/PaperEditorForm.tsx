import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Banner,
  Button,
  ButtonRow,
  ErrorText,
  FormTextField,
  Screen,
  Text,
  useDiscardGuard,
} from "@/components";
import { canAddThemedPaper } from "@/domain/entitlements/policy";
import type { Paper } from "@/domain/papers/paper";
import type { Source } from "@/domain/sources/types";
import { openTab } from "@/features/navigation/navigationRef";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";
import { useIsUnlocked } from "@/stores/settingsStore";
import { createStyles } from "@/theme";

import { createPaperSchema, type PaperContent, type PaperFormValues } from "./paperForm";
import { saveNewPaper, savePaperChanges } from "./savePaper";
import { SourceChecklist } from "./SourceChecklist";
import { usePaperName } from "./usePapers";

interface PaperEditorFormProps {
  title: string;
  introduction?: string;
  /** Absent for a new paper. */
  paperId?: string;
  initialContent: PaperContent;
  papers: Paper[];
  sources: Source[];
}

export function PaperEditorForm(props: PaperEditorFormProps) {
  const { title, introduction, paperId, papers, sources } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getPaperName = usePaperName();
  const { formatList } = useFormatters();
  const isUnlocked = useIsUnlocked();
  const [initialContent] = useState(props.initialContent);
  const isNew = paperId === undefined;
  const themedPaperCount = papers.filter((paper) => paper.isThemed).length;
  // Linked devices can create papers of one name, which must not block other edits.
  const otherNames = papers
    .map(getPaperName)
    .filter((name) => isNew || name !== initialContent.name);

  const { control, formState, handleSubmit, setFocus } = useForm<
    PaperFormValues,
    unknown,
    PaperContent
  >({
    resolver: zodResolver(createPaperSchema(t, otherNames, isNew && sources.length > 0 ? 1 : 0)),
    defaultValues: {
      name: initialContent.name,
      topicKeywords: formatList(initialContent.topicKeywords),
      sourceIds: [...initialContent.sourceIds].sort(),
    },
  });
  const sourceIds = useController({ control, name: "sourceIds" });
  const sourcesError = sourceIds.fieldState.error?.message;
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  const save = useAction(async ({ database }, content: PaperContent) => {
    if (!isNew) {
      await savePaperChanges(database, paperId, initialContent, content);
      allowRemoval();
      return navigation.goBack();
    }
    const newPaperId = await saveNewPaper(database, content);
    if (newPaperId === null) return;
    allowRemoval();
    openTab("Paper", { paperId: newPaperId });
  });

  return (
    <Screen
      title={title}
      footer={
        <>
          {sourcesError ? <ErrorText message={sourcesError} /> : null}
          <ButtonRow>
            <Button
              label={t(isNew ? "papers.editor.create" : "common.save")}
              isLoading={save.isPending}
              onPress={handleSubmit((content) => save.mutate(content))}
            />
          </ButtonRow>
        </>
      }
    >
      <SourceChecklist
        sources={sources}
        selectedIds={sourceIds.field.value}
        onChange={sourceIds.field.onChange}
      >
        <View style={styles.fields}>
          {introduction ? (
            <Text variant="standfirst" tone="secondary">
              {introduction}
            </Text>
          ) : null}
          {isNew && save.isIdle && !canAddThemedPaper(themedPaperCount, isUnlocked) && (
            <Banner variant="info" icon={Lock} message={t("papers.editor.limitNotice")} />
          )}
          <FormTextField
            control={control}
            name="name"
            label={t("common.name")}
            placeholder={t("papers.editor.namePlaceholder")}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus("topicKeywords")}
          />
          <FormTextField
            control={control}
            name="topicKeywords"
            label={t("papers.editor.keywords")}
            hint={t("papers.editor.keywordsHint")}
            autoCapitalize="none"
            multiline
            style={styles.keywords}
          />
        </View>
      </SourceChecklist>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fields: { gap: spacing.lg, paddingTop: spacing.sm },
  keywords: { minHeight: 68 },
}));
