import type { TFunction } from "i18next";

import { MailError } from "@/domain/mail/mailbox";

type MailFailure = Pick<MailError, "code" | "serverMessage">;

export function describeMailFailure(t: TFunction, { code, serverMessage }: MailFailure): string {
  const message = t(`mail.error.${code}`);
  return serverMessage ? t("mail.error.withServerMessage", { message, serverMessage }) : message;
}

export function describeMailError(t: TFunction, error: unknown): string {
  return error instanceof MailError ? describeMailFailure(t, error) : t("common.saveFailed");
}
