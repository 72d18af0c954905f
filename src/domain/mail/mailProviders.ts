interface MailProvider {
  id: "gmail" | "icloud" | "yahoo" | "fastmail" | "outlook";
  host: string;
  domainPattern: RegExp;
}

const MAIL_PROVIDERS: MailProvider[] = [
  {
    id: "gmail",
    host: "imap.gmail.com",
    domainPattern: /^(gmail|googlemail)\.com$/,
  },
  {
    id: "icloud",
    host: "imap.mail.me.com",
    domainPattern: /^(icloud|me|mac)\.com$/,
  },
  {
    id: "yahoo",
    host: "imap.mail.yahoo.com",
    // Yahoo Japan is a separate service with its own servers.
    domainPattern: /^(yahoo(?!\.co\.jp$)|ymail|rocketmail)\.(com|(com?\.)?[a-z]{2})$/,
  },
  {
    id: "fastmail",
    host: "imap.fastmail.com",
    domainPattern: /^fastmail\.(com|fm)$/,
  },
  // Accepts only OAuth. It is listed so that the form can explain this.
  {
    id: "outlook",
    host: "outlook.office365.com",
    domainPattern: /^(outlook|hotmail|live|msn)\.(com|(com?\.)?[a-z]{2})$/,
  },
];

export function findProviderByAddress(address: string): MailProvider | null {
  const domain = address.trim().toLowerCase().split("@")[1] ?? "";
  return MAIL_PROVIDERS.find((provider) => provider.domainPattern.test(domain)) ?? null;
}

export function findProviderByHost(host: string): MailProvider | null {
  return MAIL_PROVIDERS.find((provider) => provider.host === host) ?? null;
}

/** iCloud expects either the full address or the part before "@", depending on the account. */
export function getUsernameCandidates(login: { host: string; username: string }): string[] {
  const { host, username } = login;
  const isAmbiguous = findProviderByHost(host)?.id === "icloud" && username.includes("@");
  return isAmbiguous ? [username, username.slice(0, username.indexOf("@"))] : [username];
}
