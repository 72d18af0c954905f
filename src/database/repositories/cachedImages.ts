import type { Database } from "@/database/database";

export interface CachedImage {
  key: string;
  url: string;
  naturalWidth: number;
  naturalHeight: number;
  byteCount: number;
}

/** Returns every stored size of the image at `url`. */
export function getCachedImages(database: Database, url: string): Promise<CachedImage[]> {
  return database.select<CachedImage>(
    `SELECT key, url, natural_width AS naturalWidth, natural_height AS naturalHeight,
            byte_count AS byteCount
     FROM cached_images WHERE url = ?`,
    [url],
  );
}

/** Returns the key of every stored image, oldest first. */
export async function getCachedImageKeys(database: Database): Promise<string[]> {
  const rows = await database.select<{ key: string }>(
    "SELECT key FROM cached_images ORDER BY stored_at",
  );
  return rows.map((row) => row.key);
}

export async function saveCachedImage(database: Database, image: CachedImage): Promise<void> {
  await database.run(
    `REPLACE INTO cached_images (key, url, natural_width, natural_height, byte_count, stored_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [image.key, image.url, image.naturalWidth, image.naturalHeight, image.byteCount, Date.now()],
  );
  database.notifyChange("images");
}

export async function deleteCachedImages(database: Database, keys: string[]): Promise<void> {
  await database.run("DELETE FROM cached_images WHERE key IN (SELECT value FROM json_each(?))", [
    JSON.stringify(keys),
  ]);
  database.notifyChange("images");
}
