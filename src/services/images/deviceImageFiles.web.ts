import { IMAGE_CONTENT_TYPE, type ImageFiles } from "./imageFiles";

const objectUrls = new Map<string, string>();

function openCache(): Promise<Cache> {
  return caches.open("images");
}

function getCachePath(key: string): string {
  return `/images/${key}`;
}

async function getUri(key: string): Promise<string | null> {
  if (!objectUrls.has(key)) {
    const response = await (await openCache()).match(getCachePath(key));
    if (response) objectUrls.set(key, URL.createObjectURL(await response.blob()));
  }
  return objectUrls.get(key) ?? null;
}

export const deviceImageFiles: ImageFiles = {
  getUri,
  getEmbeddableUri: getUri,
  async write(key, bytes) {
    const blob = new Blob([bytes.slice()], { type: IMAGE_CONTENT_TYPE });
    await (await openCache()).put(getCachePath(key), new Response(blob));
  },
  async remove(key) {
    URL.revokeObjectURL(objectUrls.get(key) ?? "");
    objectUrls.delete(key);
    await (await openCache()).delete(getCachePath(key));
  },
};
