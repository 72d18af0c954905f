import { zodResolver } from "@hookform/resolvers/zod";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { endOfDay } from "date-fns/endOfDay";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import {
  announce,
  Button,
  ButtonRow,
  Chip,
  FormTextField,
  Text,
  useDiscardGuard,
} from "@/components";
import { saveMutes } from "@/database/repositories/mutes";
import { useFormatters } from "@/i18n/useFormatters";
import { useAction } from "@/services/query/useAction";
import { createStyles } from "@/theme";

import { MuteDateSheet } from "./MuteDateSheet";
import { createPhrasesSchema } from "./paperForm";

const PRESETS = ["forever", "week", "month"] as const;

/** A preset, or the last muted day. */
type Duration = (typeof PRESETS)[number] | Date;

function getExpiryTime(duration: Duration): number | null {
  if (duration === "forever") return null;
  if (duration instanceof Date) return endOfDay(duration).getTime();
  const addPeriod = duration === "week" ? addWeeks : addMonths;
  return endOfDay(addPeriod(Date.now(), 1)).getTime();
}

export function MuteForm() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatList, formatShortDate } = useFormatters();
  const [duration, setDuration] = useState<Duration>("forever");
  const [isPickingDate, setIsPickingDate] = useState(false);
  const date = duration instanceof Date ? duration : null;
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(
      z.object({
        phrases: createPhrasesSchema(t).refine(
          (phrases) => phrases.length > 0,
          t("papers.mutes.phraseRequired"),
        ),
      }),
    ),
    defaultValues: { phrases: "" },
  });
  useDiscardGuard(formState.isDirty);
  const mute = useAction(async ({ database }, phrases: string[]) => {
    await saveMutes(database, phrases, getExpiryTime(duration));
    reset();
    announce(t("papers.mutes.added", { phrase: formatList(phrases) }));
  });
  const submitForm = handleSubmit(({ phrases }) => mute.mutate(phrases));

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="phrases"
        label={t("papers.mutes.phrase")}
        hint={t("papers.mutes.phraseHint")}
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <View>
        <Text variant="control" aria-hidden>
          {t("papers.mutes.duration")}
        </Text>
        <View role="radiogroup" aria-label={t("papers.mutes.duration")} style={styles.durations}>
          {PRESETS.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={t(`papers.mutes.${preset}`)}
              isSelected={duration === preset}
              onPress={() => setDuration(preset)}
            />
          ))}
          <Chip
            role="radio"
            label={
              date
                ? t("papers.mutes.until", { date: formatShortDate(date) })
                : t("papers.mutes.date")
            }
            isSelected={date !== null}
            onPress={() => setIsPickingDate(true)}
          />
        </View>
      </View>
      <ButtonRow>
        <Button label={t("papers.mutes.submit")} isLoading={mute.isPending} onPress={submitForm} />
      </ButtonRow>
      <MuteDateSheet
        isVisible={isPickingDate}
        date={date}
        onSelect={setDuration}
        onClose={() => setIsPickingDate(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  form: { gap: spacing.md, paddingVertical: spacing.lg },
  durations: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
}));
