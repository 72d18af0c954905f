import { availableParallelism } from "node:os";
import { HttpStatus, Injectable } from "@nestjs/common";
import pLimit from "p-limit";
import sharp from "sharp";
import { ApiException } from "../common/api-exception.js";
import { ConcurrencyLimiter } from "../rate-limiting/concurrency-limiter.js";
import { FetchError, toErrorResult } from "./fetch-error.js";
import type { IMAGE_SIZE_HEADERS, ImageRequest } from "./fetch.schemas.js";
import { type FetchCaller, parseUpstreamUrl } from "./upstream-request.js";
import { UpstreamService } from "./upstream.service.js";

/** An image counts from the start of its download to the end of its conversion. */
export const IMAGE_CONCURRENCY = { perInstallation: 8, perProcess: 64 };
const MAX_PIXEL_COUNT = 50_000_000;
const MAX_WEBP_DIMENSION = 16_383;
const SCALE_TIMEOUT_SECONDS = 10;
const ACCEPT = "image/webp, image/jpeg, image/png, image/*;q=0.8, */*;q=0.5";

// The input is untrusted, so only the decoders of web image formats stay enabled.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["Jpeg", "Png", "Webp", "Nsgif", "Heif", "Svg"].map(
    (format) => `VipsForeignLoad${format}Buffer`,
  ),
});
sharp.cache(false);

interface ScaledImage {
  bytes: Buffer;
  size: Record<keyof typeof IMAGE_SIZE_HEADERS, number>;
}

@Injectable()
export class ImageService {
  private readonly concurrency = new ConcurrencyLimiter(IMAGE_CONCURRENCY);
  /** Leaves threads of the libuv pool to compression. */
  private readonly limitScaling = pLimit(Math.min(2, availableParallelism()));

  constructor(private readonly upstream: UpstreamService) {}

  async fetchImage({ url, width }: ImageRequest, caller: FetchCaller): Promise<ScaledImage> {
    try {
      return await this.concurrency.runTask(caller.installationId, async () => {
        const { bytes } = await this.upstream.download({
          url: parseUpstreamUrl(url),
          accept: ACCEPT,
          isMediaTypeAccepted: (mediaType) => !/^(text\/html$|audio\/|video\/)/.test(mediaType),
          ...caller,
        });
        return this.limitScaling(() => scaleImage(bytes ?? Buffer.alloc(0), width));
      });
    } catch (error) {
      // A 5xx status would tell the app that this server, rather than the origin, is down.
      const { code, retryAfterSeconds } = toErrorResult(error);
      const message =
        code === "tooLarge"
          ? "The image exceeds 15 MB or 50 megapixels."
          : `The image could not be fetched (${code}).`;
      throw new ApiException(HttpStatus.UNPROCESSABLE_ENTITY, code, message, retryAfterSeconds);
    }
  }
}

async function scaleImage(input: Buffer, maxWidth: number): Promise<ScaledImage> {
  try {
    const natural = (await sharp(input, { limitInputPixels: false }).metadata()).autoOrient;
    if (natural.width * natural.height > MAX_PIXEL_COUNT) throw new FetchError("tooLarge");
    const { data, info } = await sharp(input, { autoOrient: true, failOn: "error" })
      .timeout({ seconds: SCALE_TIMEOUT_SECONDS })
      .resize(maxWidth, MAX_WEBP_DIMENSION, { fit: "inside", withoutEnlargement: true })
      .webp({ quality: 78, effort: 2 })
      .toBuffer({ resolveWithObject: true });
    const size = {
      width: info.width,
      height: info.height,
      naturalWidth: natural.width,
      naturalHeight: natural.height,
    };
    return { bytes: data, size };
  } catch (error) {
    throw error instanceof FetchError ? error : new FetchError("unsupportedContent");
  }
}
