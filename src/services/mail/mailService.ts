import createLimiter from "p-limit";

import type { Database } from "@/database/database";
import {
  getMailAccount,
  setMailAccount,
  updateMailAccount,
} from "@/database/repositories/mailAccount";
import { clearMailMessages, deleteExpiredHeaders } from "@/database/repositories/mailMessages";
import { getDueMoves, saveMoveError } from "@/database/repositories/mailMoveQueue";
import { getRecord } from "@/database/repositories/records";
import { addSources, deleteSource, getSources } from "@/database/repositories/sources";
import { saveFetchSuccess } from "@/database/repositories/sourceStates";
import {
  createMailboxSource,
  isAccountDisabled,
  MAIL_SCAN_WINDOW,
  MAILBOX_SOURCE_ID,
  MailError,
  type MailAccount,
} from "@/domain/mail/mailbox";
import type { MailLogin } from "@/domain/mail/mailLogin";
import { getUsernameCandidates } from "@/domain/mail/mailProviders";
import type { SecureStorage } from "@/services/secureStorage/secureStorage";

import { createMailClient, type MailClient, type MailClientDependencies } from "./mailClient";
import { fileNewsletters, listNewMessages, moveDueMessages } from "./mailSync";

const PASSWORD_KEY = "mail.password";

interface MailServiceDependencies extends MailClientDependencies {
  database: Database;
  secureStorage: SecureStorage;
}

type MailTask = (client: MailClient, account: MailAccount) => Promise<void>;

export type MailService = ReturnType<typeof createMailService>;

function serializeError(error: MailError | null): MailAccount["lastError"] {
  return error && { code: error.code, serverMessage: error.serverMessage };
}

export function createMailService(dependencies: MailServiceDependencies) {
  const { database, secureStorage } = dependencies;
  const runExclusively = createLimiter(1);

  function testLogin(login: MailLogin) {
    return createMailClient(dependencies, async () => login).testLogin();
  }

  /** Resolves to the form of `login` that the mail server accepts. */
  async function findAcceptedLogin(login: MailLogin): Promise<MailLogin> {
    let refusal: unknown;
    for (const username of getUsernameCandidates(login)) {
      const candidate = { ...login, username };
      try {
        await testLogin(candidate);
        return candidate;
      } catch (error) {
        if (!(error instanceof MailError) || error.code !== "authenticationFailed") throw error;
        refusal ??= error;
      }
    }
    throw refusal;
  }

  /** Reads the password for every request, so that erasing it also stops a running sync. */
  async function getLogin({ host, port, username }: MailAccount): Promise<MailLogin> {
    const password = await secureStorage.getSecret(PASSWORD_KEY);
    if (password === null) throw new MailError("passwordMissing");
    return { host, port, username, password };
  }

  /** Runs `task` unless the account is missing or disabled. A failure is stored and rethrown. */
  function runTask(task: MailTask): Promise<void> {
    return runExclusively(async () => {
      const account = await getMailAccount(database);
      if (!account || isAccountDisabled(account)) return;
      try {
        await task(
          createMailClient(dependencies, () => getLogin(account)),
          account,
        );
      } catch (error) {
        if (error instanceof MailError) {
          const itemIds = (await getDueMoves(database, Date.now())).map(({ itemId }) => itemId);
          await saveMoveError(database, itemIds, error.code);
          await updateMailAccount(database, { lastError: serializeError(error) });
        }
        throw error;
      }
    });
  }

  /** The mailbox's status shows a stored `MailError`, so unattended callers need not handle it. */
  function runUnattendedTask(task: MailTask): Promise<void> {
    return runTask(task).catch((error: unknown) => {
      if (!(error instanceof MailError)) throw error;
    });
  }

  async function isSourceActive(): Promise<boolean> {
    const source = (await getSources(database)).find(({ id }) => id === MAILBOX_SOURCE_ID);
    return source !== undefined && !source.isPaused && !source.isOverLimit;
  }

  async function eraseAccount(): Promise<void> {
    await secureStorage.setSecret(PASSWORD_KEY, null);
    await runExclusively(() =>
      database.transaction(async (transaction) => {
        await clearMailMessages(transaction);
        await setMailAccount(transaction, null);
      }),
    );
  }

  return {
    async hasPassword(): Promise<boolean> {
      return (await secureStorage.getSecret(PASSWORD_KEY)) !== null;
    },

    /** Tests `login` and stores it. Rejects with a `MailError`, and then stores nothing. */
    async connectMailbox(login: MailLogin): Promise<void> {
      const { password, ...address } = await findAcceptedLogin(login);
      await secureStorage.setSecret(PASSWORD_KEY, password);
      const progress = { isReviewed: false, cursor: null, lastSyncAt: null, lastError: null };
      await setMailAccount(database, { ...address, ...progress });
    },

    /** Tests and stores a password for the existing account, which enables it again. */
    async replacePassword({ host, port, username }: MailAccount, password: string): Promise<void> {
      await testLogin({ host, port, username, password });
      await secureStorage.setSecret(PASSWORD_KEY, password);
      await updateMailAccount(database, { lastError: null });
    },

    /** Lists new mail. After the review it also files newsletters and retries failed moves. */
    syncMailbox(): Promise<void> {
      return runUnattendedTask(async (client, account) => {
        await listNewMessages(database, client, account);
        let refusal: MailError | null = null;
        if (account.isReviewed && (await isSourceActive())) {
          // Filing comes first, so that a mailbox that refuses changes still delivers.
          refusal = await fileNewsletters(database, client, account);
          await moveDueMessages(database, client);
          await saveFetchSuccess(database, MAILBOX_SOURCE_ID, { validators: null });
        }
        await deleteExpiredHeaders(database, Date.now() - MAIL_SCAN_WINDOW);
        await updateMailAccount(database, { lastError: serializeError(refusal) });
      });
    },

    /** Files the chosen senders' messages, and only then adds the source to `paperIds`. */
    finishReview(sourceTitle: string, paperIds: string[]): Promise<void> {
      return runTask(async (client, account) => {
        const lastError = serializeError(await fileNewsletters(database, client, account));
        await database.transaction(async (transaction) => {
          const source = await getRecord(transaction, "source", MAILBOX_SOURCE_ID);
          const newSource = createMailboxSource(sourceTitle, Date.now());
          await addSources(transaction, [source ?? newSource], paperIds);
          await updateMailAccount(transaction, { isReviewed: true, lastError });
        });
      });
    },

    moveDueMessages(): Promise<void> {
      return runUnattendedTask(async (client, account) => {
        if (account.isReviewed && (await isSourceActive())) await moveDueMessages(database, client);
      });
    },

    /** Erases the password and the headers. Newsletters that were filed stay in past editions. */
    async disconnectMailbox(): Promise<void> {
      const account = await getMailAccount(database);
      await eraseAccount();
      // An abandoned review must not remove the source of a mailbox that another device reads.
      if (account?.isReviewed !== false) await deleteSource(database, MAILBOX_SOURCE_ID);
    },

    /** Erases the account after its source was deleted, here or on a linked device. */
    async eraseOrphanedAccount(): Promise<void> {
      const account = await getMailAccount(database);
      if (account?.isReviewed && !(await getRecord(database, "source", MAILBOX_SOURCE_ID))) {
        await eraseAccount();
      }
    },
  };
}
