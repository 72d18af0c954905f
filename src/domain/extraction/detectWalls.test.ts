import { createPage, PAGE_URL, STORY } from "@test/pages";

import { getPlainText } from "@/domain/content/blocks";

import { extractArticle } from "./extractArticle";

const BLOCKED = { state: "blocked", blocks: [] };

function extractPage(body, options) {
  return extractArticle(createPage(body, options), PAGE_URL);
}

describe("paywalls", () => {
  const data = {
    "@type": "NewsArticle",
    "isAccessibleForFree": "False",
    "hasPart": { isAccessibleForFree: false, cssSelector: ".members" },
  };
  const head = `<script type="application/ld+json">${JSON.stringify(data)}</script>`;

  test("block a teaser whose paid section is empty", () => {
    expect(extractPage(`${STORY}<div class="members"></div>`, { head })).toMatchObject(BLOCKED);
  });

  test.each([
    "Subscribe to keep reading",
    "Cet article est réservé aux abonnés",
    "Exclusivo para suscriptores",
  ])("block a teaser that ends in the offer %j", (offer) => {
    expect(extractPage(`${STORY}<div><h2>${offer}</h2></div>`)).toMatchObject(BLOCKED);
  });

  test("admit a subscriber's page, whose flag is still set", () => {
    const paidText =
      "The accounts show that the cable was paid for twice, once in March and once in June. ";
    const result = extractPage(
      STORY.replace("</div>", `<div class="members"><p>${paidText.repeat(3)}</p></div></div>`),
      { head },
    );
    expect(result.state).toBe("ok");
    expect(getPlainText(result.blocks)).toContain("paid for twice");
  });

  test("ignore an offer that is hidden", () => {
    expect(extractPage(`${STORY}<div hidden>Subscribe to keep reading</div>`).state).toBe("ok");
  });
});

describe("consent walls", () => {
  const notice = `<p>This site and its partners place cookies on your device to measure visits and to select advertising.</p>
    <p>Some partners process personal data without asking, and you may object to that in the privacy settings.</p>
    <p>You can withdraw your consent at any time through the link at the bottom of every page.</p>`;

  test("block a page that holds only the notice", () => {
    const html = `<h1>Your choices</h1><div>${notice}<button>Agree</button></div>`;
    expect(extractArticle(html, PAGE_URL)).toMatchObject(BLOCKED);
  });

  test("do not block an article behind a banner", () => {
    const result = extractPage(STORY, { after: `<div class="cookie-banner">${notice}</div>` });
    expect(result.state).toBe("ok");
    expect(getPlainText(result.blocks)).not.toContain("cookies");
  });

  test("do not block a dated story about cookies", () => {
    const head = '<meta property="article:published_time" content="2026-04-02">';
    expect(extractPage(`<div>${notice}</div>`, { head }).state).toBe("ok");
  });
});
