import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen, showToast, Text, useDiscardGuard } from "@/components";
import { openTab } from "@/features/navigation/navigationRef";
import { ApiError, ServerUnreachableError } from "@/services/api/errors";
import { useAction } from "@/services/query/useAction";
import { createStyles } from "@/theme";

import { CodeForm } from "./CodeForm";

const REFUSAL_CODES = ["invalidCode", "sameScope", "rateLimited"] as const;

function getErrorKey(error: Error) {
  if (error instanceof ServerUnreachableError) return "common.serverUnreachable";
  const code = REFUSAL_CODES.find((code) => error instanceof ApiError && error.code === code);
  return `devices.join.errors.${code ?? "failed"}` as const;
}

export function JoinView() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [code, setCode] = useState("");
  const { allowRemoval } = useDiscardGuard(code.trim() !== "");
  const joining = useAction(
    async ({ sync }, enteredCode: string) => {
      await sync.joinScope(enteredCode);
      // The code is spent, so a failure from here on is left to the next run.
      return sync.syncNow().then(
        () => "synced" as const,
        () => "delayed" as const,
      );
    },
    {
      onSuccess(result) {
        allowRemoval();
        showToast({ message: t(`devices.join.${result}`) });
        openTab("Paper");
      },
      onError: () => undefined,
    },
  );

  return (
    <Screen
      title={t("devices.join.title")}
      maxWidth="narrow"
      isScrollable
      contentStyle={styles.content}
    >
      <Text variant="standfirst" tone="secondary">
        {t("devices.join.instructions")}
      </Text>
      <CodeForm
        label={t("devices.join.label")}
        hint={t("devices.join.hint")}
        submitLabel={t("devices.join.submit")}
        code={code}
        error={joining.error ? t(getErrorKey(joining.error)) : undefined}
        isSubmitting={joining.isPending}
        onChangeCode={(nextCode) => {
          setCode(nextCode);
          joining.reset();
        }}
        onSubmit={joining.mutate}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.gutter, paddingTop: spacing.sm },
}));
