import { FAKE_MAIL_LOGIN } from "@test/createFakeMailbox";
import { createMailServices } from "@test/createMailServices";
import { createSource } from "@test/factories";
import { renderScreens } from "@test/renderScreens";
import { pressControl, typeText } from "@test/sourceScreens";
import { act, fireEvent, screen, waitForElementToBeRemoved } from "@testing-library/react-native";

import { Text } from "@/components";
import { getCurrentEdition } from "@/database/repositories/editions";
import { updateMoveQueue } from "@/database/repositories/mailMoveQueue";
import { setStoriesRead } from "@/database/repositories/readStates";
import { addSources } from "@/database/repositories/sources";
import { FREE_SOURCE_LIMIT } from "@/domain/entitlements/policy";
import { createMailboxSource } from "@/domain/mail/mailbox";
import { DEFAULT_PAPER_ID } from "@/domain/papers/paper";

import { MailScreen } from "./MailScreen";
import { watchReadNewsletters } from "./watchReadNewsletters";

const USERNAME_LABEL = "Email address or username";

function renderMailScreen(services) {
  renderScreens({ Mail: MailScreen, Tabs: () => <Text>Front page</Text> }, services);
}

async function openMailScreen(stage) {
  const services = await createMailServices(stage);
  renderMailScreen(services);
  return services;
}

async function submitLogin(password) {
  await typeText(USERNAME_LABEL, FAKE_MAIL_LOGIN.username);
  await typeText("App password", password);
  await typeText("Mail server", FAKE_MAIL_LOGIN.host);
  await pressControl("Test and connect");
}

async function markAllRead({ database, getItems }) {
  const itemIds = (await getItems()).map((item) => item.id);
  await setStoriesRead(database, itemIds, true);
}

describe("the connection form", () => {
  test("each empty field shows its error", async () => {
    await openMailScreen("disconnected");
    await pressControl("Test and connect");
    expect(await screen.findAllByText(/^Enter your /)).toHaveLength(3);
  });

  test("the server follows the address", async () => {
    await openMailScreen("disconnected");
    await typeText(USERNAME_LABEL, "ama@gmail.com");
    await typeText(USERNAME_LABEL, "ama@icloud.com");
    expect(await screen.findByDisplayValue("imap.mail.me.com")).toBeOnTheScreen();
  });

  test("a typed server is not replaced", async () => {
    await openMailScreen("disconnected");
    await typeText("Mail server", "imap.post.example");
    await typeText(USERNAME_LABEL, "ama@gmail.com");
    expect(await screen.findByDisplayValue("imap.post.example")).toBeOnTheScreen();
  });

  test("an Outlook address is explained and cannot be submitted", async () => {
    await openMailScreen("disconnected");
    await typeText(USERNAME_LABEL, "ama@hotmail.com");
    expect(await screen.findByText(/no longer accept app passwords/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Test and connect" })).toBeDisabled();
  });

  test("a refused login quotes the mail server and keeps the typed text", async () => {
    await openMailScreen("disconnected");
    await submitLogin("wrong");
    expect(await screen.findByText(/“Bad credentials”/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(FAKE_MAIL_LOGIN.username)).toBeOnTheScreen();
  });

  test("an accepted login leads to the senders, with only the newsletter on", async () => {
    await openMailScreen("disconnected");
    await submitLogin(FAKE_MAIL_LOGIN.password);
    expect(await screen.findByRole("switch", { name: /The Tideline/ })).toBeChecked();
    expect(screen.getAllByRole("switch", { checked: false })).toHaveLength(2);
  });

  test("the free tier's limit replaces the form", async () => {
    const services = await createMailServices("disconnected");
    const sources = Array.from({ length: FREE_SOURCE_LIMIT }, () => createSource());
    await addSources(services.database, sources, []);
    renderMailScreen(services);
    expect(await screen.findByRole("button", { name: "Lift the limit" })).toBeOnTheScreen();
  });

  test("a mailbox from a linked device is shown as not connected here", async () => {
    const services = await createMailServices("disconnected");
    await addSources(services.database, [createMailboxSource("Newsletters", 0)], []);
    renderMailScreen(services);
    expect(await screen.findByText(/connected on another device/)).toBeOnTheScreen();
  });
});

describe("the review", () => {
  test("finishing builds an edition from the chosen senders", async () => {
    const { database } = await openMailScreen("reviewing");
    fireEvent.press(await screen.findByRole("switch", { name: /Aunt Efua/ }));
    await screen.findByRole("switch", { name: /Aunt Efua/, checked: true });
    await pressControl("Add to my paper");
    await screen.findByText("Front page");
    expect((await getCurrentEdition(database, DEFAULT_PAPER_ID)).cards).toHaveLength(2);
  });

  test("a failed scan can be repeated", async () => {
    const services = await createMailServices("disconnected");
    await services.mail.connectMailbox(FAKE_MAIL_LOGIN);
    services.mailbox.failureCode = "timeout";
    renderMailScreen(services);
    await screen.findByText("The mail server took too long to answer.");
    services.mailbox.failureCode = null;
    await pressControl("Try again");
    expect(await screen.findAllByRole("switch")).toHaveLength(3);
  });
});

describe("the connected mailbox", () => {
  test("a failed move is shown until a retry succeeds", async () => {
    const services = await createMailServices("connected");
    services.mailbox.moveFailure = "noTrash";
    await markAllRead(services);
    await updateMoveQueue(services.database, 0);
    await services.mail.syncMailbox();
    renderMailScreen(services);
    await screen.findByText(/1 read newsletter is still in your inbox/);
    services.mailbox.moveFailure = null;
    await pressControl("Retry");
    await waitForElementToBeRemoved(() => screen.queryByText(/still in your inbox/));
  });

  test("a disabled account recovers with a new password", async () => {
    const services = await createMailServices("connected");
    services.mailbox.login.password = "new-password";
    await services.mail.syncMailbox();
    renderMailScreen(services);
    await screen.findByText("Your mailbox refused the login");
    await typeText("App password", "new-password");
    await pressControl("Reconnect");
    expect(await screen.findAllByRole("switch")).toHaveLength(3);
  });

  test("disconnecting asks first and then shows the form", async () => {
    await openMailScreen("connected");
    await pressControl("Disconnect");
    await screen.findByText("Disconnect this mailbox?");
    fireEvent.press(screen.getAllByRole("button", { name: "Disconnect" }).at(-1));
    expect(await screen.findByLabelText(USERNAME_LABEL)).toBeOnTheScreen();
  });

  test("reading a newsletter offers Undo", async () => {
    const services = await openMailScreen("connected");
    const stopWatching = watchReadNewsletters(services);
    await act(() => markAllRead(services));
    await pressControl("Undo");
    expect(await screen.findByText("Kept in your inbox")).toBeOnTheScreen();
    stopWatching();
  });
});
