import { zodResolver } from "@hookform/resolvers/zod";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import { useEffect, useRef } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { Banner, Button, FormTextField, Text, useDiscardGuard } from "@/components";
import type { MailAccount } from "@/domain/mail/mailbox";
import {
  formatMailServer,
  type MailLogin,
  mailLoginFormSchema,
  type MailLoginFormValues,
  type MailValidationKey,
} from "@/domain/mail/mailLogin";
import { findProviderByAddress, findProviderByHost } from "@/domain/mail/mailProviders";
import { createStyles } from "@/theme";

import { describeMailError, describeMailFailure } from "./describeMailError";

const VERBATIM_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false } as const;

interface MailLoginFormProps {
  /** With an account, only the password is asked for. */
  account: MailAccount | null;
  onSubmit: (login: MailLogin) => Promise<void>;
}

export function MailLoginForm({ account, onSubmit }: MailLoginFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, formState, getValues, handleSubmit, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(mailLoginFormSchema),
    defaultValues: {
      username: account?.username ?? "",
      password: "",
      server: account ? formatMailServer(account) : "",
    },
  });
  const { errors, isDirty, isSubmitting } = formState;
  useDiscardGuard(isDirty);

  const [username, server] = useWatch({ control, name: ["username", "server"] });
  const suggestedHost = findProviderByAddress(username)?.host ?? "";
  const previousSuggestedHost = useRef(suggestedHost);
  useEffect(() => {
    // A server that the reader typed is never replaced.
    if (["", previousSuggestedHost.current].includes(getValues("server"))) {
      setValue("server", suggestedHost, { shouldValidate: suggestedHost !== "" });
    }
    previousSuggestedHost.current = suggestedHost;
  }, [getValues, setValue, suggestedHost]);

  const providerId = findProviderByHost(server.trim().toLowerCase())?.id ?? "other";
  const storedFailure = account?.lastError?.serverMessage ? account.lastError : null;
  const failure = errors.root?.message ?? (storedFailure && describeMailFailure(t, storedFailure));

  const submitForm = handleSubmit(async (login) => {
    if (providerId === "outlook") return;
    await onSubmit(login).catch((error: unknown) =>
      setError("root", { message: describeMailError(t, error) }),
    );
  });
  const submitOnce = () => void (isSubmitting || submitForm());

  function getFieldProps(name: keyof MailLoginFormValues) {
    const key = errors[name]?.message as MailValidationKey | undefined;
    return {
      control,
      name,
      label: t(`mail.form.${name}`),
      error: key && t(`mail.validation.${key}`),
    };
  }

  return (
    <View style={styles.form}>
      {!account && (
        <FormTextField
          {...getFieldProps("username")}
          {...VERBATIM_INPUT_PROPS}
          inputMode="email"
          autoComplete="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("password")}
        />
      )}
      {providerId === "outlook" ? (
        <Banner variant="info" icon={Info} message={t("mail.form.outlook")} />
      ) : (
        <FormTextField
          {...getFieldProps("password")}
          hint={t(`mail.passwordHint.${providerId}`)}
          isSecure
          autoComplete="off"
          enterKeyHint={server ? "go" : "next"}
          onSubmitEditing={() => (server ? submitOnce() : setFocus("server"))}
        />
      )}
      {!account && (
        <FormTextField
          {...getFieldProps("server")}
          {...VERBATIM_INPUT_PROPS}
          hint={t("mail.form.serverHint")}
          inputMode="url"
          autoComplete="off"
          enterKeyHint="go"
          onSubmitEditing={submitOnce}
        />
      )}
      {failure && !isSubmitting ? (
        <Banner variant="error" icon={CircleAlert} message={failure} />
      ) : null}
      <Button
        label={t(account ? "mail.form.reconnect" : "mail.form.connect")}
        isLoading={isSubmitting}
        disabled={providerId === "outlook"}
        onPress={submitOnce}
      />
      <Text variant="metadata" tone="secondary" isCentered>
        {t(Platform.OS === "web" ? "mail.intro.privacyWeb" : "mail.intro.privacy")}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ form: { gap: spacing.lg } }));
