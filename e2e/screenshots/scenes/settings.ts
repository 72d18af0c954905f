import { randomUUID } from "node:crypto";

import type { Driver } from "../driver";
import type { Tour } from "../scene";

async function connectMailbox(app: Driver, password: string): Promise<void> {
  await app.fillField("mail.form.username", `${randomUUID().slice(0, 8)}@mail.localhost`);
  await app.fillField("mail.form.password", password);
  await app.fillField("mail.form.server", "mail.localhost");
  await app.pressButton("mail.form.connect");
}

export const settings: Tour = {
  name: "settings",
  scenes: [
    { name: "settings", path: "/settings" },
    { name: "settings-language", open: (app) => app.pressButton("settings.language.title") },
    { name: "settings-reading", path: "/settings/reading" },
    { name: "settings-backup", path: "/settings/backup" },
    { name: "settings-privacy", path: "/settings/privacy" },
    { name: "settings-about", path: "/settings/about" },
    { name: "settings-logins", path: "/settings/logins" },
    { name: "devices", path: "/devices" },
    {
      name: "devices-code",
      async open(app) {
        await app.pressButton("devices.showCode");
        await app.page.getByRole("timer").waitFor();
      },
    },
    {
      name: "devices-join",
      path: "/devices?mode=join",
      open: (app) => app.pressButton("devices.join.submit"),
    },
    { name: "mail", path: "/mail" },
    {
      name: "mail-refused",
      async open(app) {
        await connectMailbox(app, "wrong-password");
        await app.page.getByRole("main").getByRole("alert").waitFor();
      },
    },
    {
      name: "mail-review",
      async open(app) {
        await connectMailbox(app, "sample-password");
        await app.waitForText("mail.senders.others");
      },
    },
    {
      name: "mail-connected",
      async open(app) {
        await app.pressButton("mail.review.finish");
        await app.page.getByRole("article").waitFor();
        await app.showPath("/mail");
      },
    },
    { name: "unlock", path: "/unlock?limit=sources" },
    { name: "unlock-code", open: (app) => app.pressButton("purchase.redeem.title") },
    {
      name: "unlock-done",
      path: "/unlock",
      async open(app) {
        await app.pressButton("purchase.buy", { price: "$14.99" });
        await app.waitForText("paper.dateline.stories", { count: 1 });
        await app.showPath("/unlock");
      },
    },
  ],
};
