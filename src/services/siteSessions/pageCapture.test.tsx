import { runPageScript } from "@test/fakeWebView";

import { createCaptureRequest, upgradeToHttps } from "./pageCapture";

const ARTICLE_URL = "https://www.atlas.example/essay";
const request = createCaptureRequest("request-1", ARTICLE_URL, 0);

function capturePage(body, url = ARTICLE_URL) {
  const html = `<html><head></head><body>${body}</body></html>`;
  return runPageScript(request.script, { url, html }).nativeEvent;
}

test("captures the markup and the URL of the page", () => {
  expect(request.parseMessage(capturePage("<p>Text</p>"))).toEqual({
    status: "ok",
    page: { url: ARTICLE_URL, html: "<html><head></head><body><p>Text</p></body></html>" },
  });
});

test("leaves out scripts and form values but keeps JSON-LD", () => {
  const jsonLd = '<script type="application/ld+json">{}</script>';
  const message = capturePage(`<script>token</script><input value="secret">${jsonLd}`);
  expect(request.parseMessage(message).page.html).toContain(`<body>${jsonLd}</body>`);
});

test("accepts another subdomain of the site", () => {
  expect(request.parseMessage(capturePage("", "https://m.atlas.example/essay")).status).toBe("ok");
});

test.each(["https://ads.example", "https://atlas.example.ads.example", "null", "about:blank"])(
  "ignores an answer that the platform attributes to %s",
  (url) => {
    expect(request.parseMessage({ ...capturePage("<p>Text</p>"), url })).toBeNull();
  },
);

test.each(["", "ready", "null", '{"requestId":"other","url":"https://atlas.example/","html":""}'])(
  "ignores the page's own message %j",
  (data) => {
    expect(request.parseMessage({ url: ARTICLE_URL, data })).toBeNull();
  },
);

test("refuses a page above the size limit without transferring it", () => {
  const message = capturePage("x".repeat(15 * 1024 * 1024));
  expect(message.data.length).toBeLessThan(200);
  expect(request.parseMessage(message)).toEqual({ status: "error", code: "tooLarge" });
});

test.each([
  ["http://atlas.example/a?next=http://b", "https://atlas.example/a?next=http://b"],
  ["http://atlas.example", "https://atlas.example"],
  ["http://atlas.example:8080/a", "http://atlas.example:8080/a"],
])("loads %s as %s", (url, expected) => {
  expect(upgradeToHttps(url)).toBe(expected);
});
