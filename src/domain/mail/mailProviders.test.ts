import { findProviderByAddress } from "./mailProviders";

test.each([
  [" Ama@GMail.com ", "imap.gmail.com"],
  ["ama@me.com", "imap.mail.me.com"],
  ["ama@yahoo.fr", "imap.mail.yahoo.com"],
  ["ama@yahoo.co.uk", "imap.mail.yahoo.com"],
  ["ama@fastmail.fm", "imap.fastmail.com"],
])("%s suggests %s", (address, expectedHost) => {
  expect(findProviderByAddress(address)?.host).toBe(expectedHost);
});

test.each(["ama@outlook.com", "ama@hotmail.co.za", "ama@live.fr"])(
  "%s belongs to Outlook",
  (address) => {
    expect(findProviderByAddress(address)?.id).toBe("outlook");
  },
);

test.each(["ama", "ama@gmail.com.example", "ama@yahoo.co.jp", "gmail.com"])(
  "%s suggests no provider",
  (address) => {
    expect(findProviderByAddress(address)).toBeNull();
  },
);
