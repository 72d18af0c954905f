import { selectItems } from "@/database/repositories/items";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";

import { createFakeMailbox, FAKE_MAIL_LOGIN } from "./createFakeMailbox";
import { createTestServices } from "./createTestServices";

/** Creates the real services beside a fake mailbox, and takes the connection as far as `stage`. */
export async function createMailServices(stage: "disconnected" | "reviewing" | "connected") {
  const mailbox = createFakeMailbox();
  const services = createTestServices({ fetch: mailbox.fetch });
  if (stage !== "disconnected") {
    await services.mail.connectMailbox(FAKE_MAIL_LOGIN);
    await services.mail.syncMailbox();
  }
  if (stage === "connected") await services.mail.finishReview("Newsletters", [DEFAULT_PAPER_ID]);
  const getItems = () => selectItems(services.database, "ORDER BY sequence", []);
  return { ...services, mailbox, getItems };
}
