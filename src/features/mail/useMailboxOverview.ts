import { getMailAccount } from "@/database/repositories/mailAccount";
import { countSkippedMessages } from "@/database/repositories/mailMessages";
import { getFailedMoves } from "@/database/repositories/mailMoveQueue";
import { getSources, SOURCE_TOPICS } from "@/database/repositories/sources";
import { MAILBOX_SOURCE_ID } from "@/domain/mail/mailbox";
import { useDatabaseQuery } from "@/services/query/useDatabaseQuery";
import { useServices } from "@/services/ServicesContext";

export type MailboxOverview = NonNullable<ReturnType<typeof useMailboxOverview>["data"]>;

export function useMailboxOverview() {
  const { mail } = useServices();
  return useDatabaseQuery({
    queryKey: ["mail", "overview"],
    topics: ["mail", ...SOURCE_TOPICS],
    read: async (database) => {
      const [account, sources, failedMoves, skippedCount] = await Promise.all([
        getMailAccount(database),
        getSources(database),
        getFailedMoves(database),
        countSkippedMessages(database),
      ]);
      return {
        account,
        hasPassword: account !== null && (await mail.hasPassword()),
        source: sources.find(({ id }) => id === MAILBOX_SOURCE_ID) ?? null,
        sourceCount: sources.length,
        failedMoves,
        skippedCount,
      };
    },
  });
}
