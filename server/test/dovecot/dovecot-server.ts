import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import * as fs from "node:fs";
import { connect, createServer, type AddressInfo } from "node:net";
import { tmpdir, userInfo } from "node:os";
import { join } from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { createTestCertificate } from "../support/test-certificates.js";

export const DOVECOT_HOST = "imap.localhost";
export const DOVECOT_PASSWORD = "correct horse";
const START_TIMEOUT_MS = 20_000;

export interface DovecotOptions {
  /** "mdbox" is indexed. With "maildir", the default, Dovecot reads a list of all files per login. */
  mailFormat?: "maildir" | "mdbox";
  /** Listens in plain text and offers STARTTLS, instead of implicit TLS. */
  usesStartTls?: boolean;
  /** Replaces the advertised capability list. */
  capabilities?: string;
  /** Mailboxes beside INBOX, each with its special-use attribute or null. */
  mailboxes?: Record<string, string | null>;
}

export interface DovecotServer {
  port: number;
  /** The certificate authority that a client must trust. */
  certificate: string;
  /** Writes messages to the user's inbox as files, which is much faster than APPEND. */
  deliverMessages(username: string, messages: { source: string; receivedAt: Date }[]): void;
  /** Empties the user's mailboxes. The recreated INBOX has a new UIDVALIDITY. */
  recreateMailboxes(username: string): void;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

async function waitUntilListening(port: number): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  for (;;) {
    const socket = connect(port, "127.0.0.1");
    try {
      await once(socket, "connect");
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await delay(50);
    } finally {
      socket.destroy();
    }
  }
}

/** Dovecot refuses to access mail as root, so a root process uses the account "nobody". */
function getMailAccount() {
  const isRoot = userInfo().uid === 0;
  const user = isRoot ? "nobody" : userInfo().username;
  const getId = (flag: string) => execFileSync("id", [flag, user], { encoding: "utf8" }).trim();
  return { user, group: getId("-gn"), uid: Number(getId("-u")), gid: Number(getId("-g")) };
}

function createConfiguration(directory: string, port: number, options: DovecotOptions): string {
  const { user, group, uid, gid } = getMailAccount();
  const mailboxes = Object.entries(options.mailboxes ?? { Trash: "\\Trash" }).map(
    ([name, specialUse]) => `mailbox "${name}" {
      auto = create
      special_use = ${specialUse ?? ""}
    }`,
  );
  return `
    base_dir = ${directory}/run
    state_dir = ${directory}/state
    log_path = ${directory}/dovecot.log
    default_login_user = ${user}
    default_internal_user = ${user}
    default_internal_group = ${group}
    protocols = imap
    listen = 127.0.0.1
    ssl = required
    ssl_cert = <${directory}/certificate.pem
    ssl_key = <${directory}/key.pem
    auth_failure_delay = 0
    mail_location = ${options.mailFormat ?? "maildir"}:${directory}/mail/%u
    mail_fsync = never
    imap_capability = ${options.capabilities ?? ""}
    passdb {
      driver = passwd-file
      args = username_format=reader ${directory}/passwords
    }
    userdb {
      driver = static
      args = uid=${uid} gid=${gid} home=${directory}/mail/%u allow_all_users=yes
    }
    namespace inbox {
      inbox = yes
      separator = /
      ${mailboxes.join("\n")}
    }
    service anvil {
      chroot =
      unix_listener anvil-auth-penalty {
        mode = 0
      }
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${options.usesStartTls ? port : 0}
      }
      inet_listener imaps {
        port = ${options.usesStartTls ? 0 : port}
      }
    }
  `;
}

/** Starts Dovecot on loopback over TLS. Every username is accepted with `DOVECOT_PASSWORD`. */
export async function startDovecot(options: DovecotOptions = {}): Promise<DovecotServer> {
  const directory = fs.mkdtempSync(join(tmpdir(), "endpaper-dovecot-"));
  const { uid, gid } = getMailAccount();
  const port = await findFreePort();
  const createMailDirectory = (...segments: string[]) => {
    const path = join(directory, "mail", ...segments);
    fs.mkdirSync(path, { recursive: true });
    fs.chownSync(path, uid, gid);
    return path;
  };
  fs.chmodSync(directory, 0o755);
  createMailDirectory();
  const { key, cert, ca } = await createTestCertificate(DOVECOT_HOST);
  fs.writeFileSync(join(directory, "key.pem"), key);
  fs.writeFileSync(join(directory, "certificate.pem"), cert);
  fs.writeFileSync(join(directory, "passwords"), `reader:{PLAIN}${DOVECOT_PASSWORD}\n`);
  const configurationPath = join(directory, "dovecot.conf");
  fs.writeFileSync(configurationPath, createConfiguration(directory, port, options));

  const dovecot = spawn("dovecot", ["-F", "-c", configurationPath], {
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` },
  });
  await once(dovecot, "spawn");
  const exitPromise = once(dovecot, "exit");
  await waitUntilListening(port);

  let deliveryCount = 0;
  return {
    port,
    certificate: ca,
    deliverMessages(username, messages) {
      const needsImport = options.mailFormat === "mdbox";
      const maildirName = needsImport ? `import-${deliveryCount}` : username;
      const maildir = createMailDirectory(maildirName);
      for (const name of ["cur", "tmp"]) createMailDirectory(maildirName, name);
      const newDirectory = createMailDirectory(maildirName, "new");
      for (const { source, receivedAt } of messages) {
        // Dovecot assigns UIDs in the order of the file names' numeric prefixes.
        const path = join(newDirectory, `${1_000_000_000 + deliveryCount++}.M0.test`);
        fs.writeFileSync(path, source);
        fs.chownSync(path, uid, gid);
        fs.utimesSync(path, receivedAt, receivedAt);
      }
      if (!needsImport) return;
      const importArguments = ["import", "-u", username, `maildir:${maildir}`, "", "all"];
      execFileSync("doveadm", ["-c", configurationPath, ...importArguments]);
    },
    recreateMailboxes(username) {
      const maildir = createMailDirectory(username);
      for (const name of fs.readdirSync(maildir)) {
        if (name.startsWith("dovecot-uidvalidity")) continue;
        fs.rmSync(join(maildir, name), { recursive: true, maxRetries: 5 });
      }
    },
    async stop() {
      dovecot.kill();
      await exitPromise;
      fs.rmSync(directory, { recursive: true, maxRetries: 5 });
    },
  };
}
