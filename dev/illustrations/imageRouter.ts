import { Router } from "express";
import sharp from "sharp";

import { drawScene, isSceneName } from "./scenes";
import { WIDTH } from "./shapes";

const jpegsByUrl = new Map<string, Buffer>();

/** Serves /images/<scene>[-<variant>].jpg on every host, scaled down by an optional `width`. */
export const imageRouter = Router()
  .get("/images/:scene{-:variant}.jpg", async (request, response, next) => {
    const { scene, variant = "0" } = request.params;
    if (!isSceneName(scene) || !/^\d+$/.test(variant)) return next();
    const jpeg =
      jpegsByUrl.get(request.url) ??
      (await sharp(Buffer.from(drawScene(scene, Number(variant))))
        .resize({ width: Number(request.query.width) || WIDTH, withoutEnlargement: true })
        .jpeg({ quality: 88, chromaSubsampling: "4:4:4" })
        .toBuffer());
    jpegsByUrl.set(request.url, jpeg);
    response.type("jpeg").send(jpeg);
  })
  .get("/logos/:name.png", async (_request, response) => {
    const create = { width: 96, height: 32, channels: 3, background: "#E6A532" } as const;
    response.type("png").send(await sharp({ create }).png().toBuffer());
  });
