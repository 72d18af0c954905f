import sharp from "sharp";
import { expect, test, vi } from "vitest";
import { UpstreamService } from "../src/fetch-proxy/upstream.service.js";
import { setUpOrigin, setUpServer } from "./support/server-fixture.js";

const { server } = await setUpServer();
const device = await server.registerDevice();

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

function createSvg(width, height) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`;
}

async function fetchImage(body, width) {
  const origin = await setUpOrigin((_, response) => response.end(body));
  return device.http.post("/image").send({ url: origin.url, width });
}

test("scales down to WebP and reports both sizes", async () => {
  const response = await fetchImage(await createImage(800, 400).jpeg().toBuffer(), 199.5);
  expect(await sharp(response.body).metadata()).toMatchObject({
    format: "webp",
    width: 200,
    height: 100,
  });
  expect(response.headers).toMatchObject({
    "image-width": "200",
    "image-height": "100",
    "image-natural-width": "800",
    "image-natural-height": "400",
  });
});

test.each(["png", "gif", "webp", "avif"])("reads %s and never scales up", async (format) => {
  const response = await fetchImage(await createImage(80, 40).toFormat(format).toBuffer(), 800);
  expect(response.headers["image-width"]).toBe("80");
});

test("reads SVG", async () => {
  expect((await fetchImage(createSvg(80, 40), 800)).headers["image-width"]).toBe("80");
});

test("applies the EXIF orientation", async () => {
  const rotated = await createImage(80, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { headers } = await fetchImage(rotated, 800);
  expect(headers).toMatchObject({ "image-width": "40", "image-natural-width": "40" });
});

test("refuses more than 50 megapixels", async () => {
  const response = await fetchImage(createSvg(10_000, 5_001), 800);
  expect(response).toMatchObject({ status: 422, body: { code: "tooLarge" } });
});

test("refuses bytes that are not an image", async () => {
  const response = await fetchImage("Not found", 800);
  expect(response).toMatchObject({ status: 422, body: { code: "unsupportedContent" } });
});

test("a client that disconnects ends the download", async () => {
  const origin = await setUpOrigin(() => request.abort());
  const request = device.http.post("/image").send({ url: origin.url, width: 1 });
  const download = vi.spyOn(server.application.get(UpstreamService), "download");
  await expect(request).rejects.toThrow();
  await expect.poll(() => download.mock.calls[0][0].signal.aborted).toBe(true);
});

test("applies the address check", async () => {
  const origin = await setUpOrigin((_, response) => response.end());
  const response = await device.http
    .post("/image")
    .send({ url: `http://127.0.0.1:${origin.port}/`, width: 1 });
  expect(response.body.code).toBe("addressNotAllowed");
});
