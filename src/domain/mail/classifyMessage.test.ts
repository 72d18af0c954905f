import { classifyMessage, isNewsletter } from "./classifyMessage";

function classifyBulkMessage(overrides) {
  return classifyMessage({
    senderAddress: "editor@ledger.example",
    subject: "The week in markets",
    hasListUnsubscribe: true,
    listPost: null,
    autoSubmitted: null,
    ...overrides,
  });
}

describe("classifyMessage", () => {
  test("a message with List-Unsubscribe is a newsletter", () => {
    expect(classifyBulkMessage({})).toBe("newsletter");
  });

  test("a message without List-Unsubscribe is personal", () => {
    expect(classifyBulkMessage({ hasListUnsubscribe: false })).toBe("personal");
  });

  test.each(["notes@substack.com", "Newsletter@ledger.example", "a@newsletters.ledger.example"])(
    "the known sender %s needs no List-Unsubscribe",
    (senderAddress) => {
      expect(classifyBulkMessage({ senderAddress, hasListUnsubscribe: false })).toBe("newsletter");
    },
  );

  test("a domain that only resembles a newsletter platform is not a known sender", () => {
    const headers = { senderAddress: "ama@notsubstack.com", hasListUnsubscribe: false };
    expect(classifyBulkMessage(headers)).toBe("personal");
  });

  test.each([
    "Your verification code",
    "482913 is your Parcelbox code",
    "Your Parcelbox code is 482 913",
    "Reset your Parcelbox password",
    "Sign in to Parcelbox",
    "Votre code de vérification",
    "Réinitialisez votre mot de passe",
    "O seu código de segurança",
    "Msimbo wako wa uthibitisho",
    "رمز التأكيد الخاص بك",
  ])("%s is a login code", (subject) => {
    expect(classifyBulkMessage({ subject })).toBe("loginCode");
  });

  test.each([
    "Your Parcelbox receipt",
    "Order #A1042 has shipped",
    "Invoice 2026-114",
    "Votre reçu de mars",
    "Sua fatura chegou",
    "Risiti yako",
    "إيصال الدفع",
  ])("%s is a receipt", (subject) => {
    expect(classifyBulkMessage({ subject })).toBe("receipt");
  });

  test.each([
    "The code that runs the ports",
    "A new world order",
    "Your weekend reading",
    "Return of the river ferry",
    "Issue 2041: what the bill means",
  ])("%s stays a newsletter", (subject) => {
    expect(classifyBulkMessage({ subject })).toBe("newsletter");
  });

  test("a login code from a known sender is a login code", () => {
    const headers = { senderAddress: "no-reply@substack.com", subject: "Your login link" };
    expect(classifyBulkMessage(headers)).toBe("loginCode");
  });

  test("a List-Post with a mailto address marks a discussion list", () => {
    const listPost = "<https://groups.example/post>, <mailto:cyclists@groups.example>";
    expect(classifyBulkMessage({ listPost })).toBe("discussion");
  });

  test.each(["NO", "<https://ledger.example/p/markets>"])(
    "List-Post %s stays a newsletter",
    (listPost) => {
      expect(classifyBulkMessage({ listPost })).toBe("newsletter");
    },
  );

  test("a reply from a newsletter's author is personal", () => {
    expect(classifyBulkMessage({ subject: "Re: The week in markets" })).toBe("personal");
  });

  test.each([{ autoSubmitted: "auto-generated" }, { senderAddress: "notifications@a.example" }])(
    "%j marks a notification",
    (headers) => {
      expect(classifyBulkMessage(headers)).toBe("notification");
    },
  );
});

test.each([
  ["newsletter", null, true],
  ["newsletter", false, false],
  ["receipt", null, false],
  ["personal", true, true],
])("isNewsletter(%s, %s) is %s", (category, userOverride, expected) => {
  expect(isNewsletter(category, userOverride)).toBe(expected);
});
