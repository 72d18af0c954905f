import { setMaxListeners } from "node:events";
import { finished } from "node:stream";
import { Body, Controller, HttpCode, HttpStatus, Post, Res } from "@nestjs/common";
import { ApiOkResponse, ApiProduces } from "@nestjs/swagger";
import type { Response } from "express";
import { ApiException } from "../common/api-exception.js";
import { CurrentInstallation, type Installation } from "../installations/bearer.guard.js";
import { MemoryQuota } from "../rate-limiting/memory-quota.js";
import { RateLimiterService } from "../rate-limiting/rate-limiter.service.js";
import { BatchService } from "./batch.service.js";
import {
  type FetchBatch,
  fetchBatchSchema,
  fetchLineSchema,
  IMAGE_SIZE_HEADERS,
  type ImageRequest,
  imageRequestSchema,
} from "./fetch.schemas.js";
import { ImageService } from "./image.service.js";
import { NDJSON_MEDIA_TYPE, streamJsonLines } from "./ndjson-response.js";
import type { FetchCaller } from "./upstream-request.js";

/** Leaves room for a refresh of 1,000 sources with their pages and images. */
const INSTALLATION_LIMIT = { name: "fetches per device", maxCount: 60_000, windowSeconds: 600 };
/** Bounds the queues behind the concurrency limits. */
export const OPEN_REQUEST_LIMITS = { perInstallation: 200, perProcess: 5_000 };
const OPEN_REQUEST_RETRY_SECONDS = 15;

@Controller()
export class FetchProxyController {
  private readonly openRequests = new MemoryQuota(OPEN_REQUEST_LIMITS);

  constructor(
    private readonly batches: BatchService,
    private readonly images: ImageService,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  @Post("fetch")
  @HttpCode(HttpStatus.OK)
  @ApiProduces(NDJSON_MEDIA_TYPE, "application/json")
  @ApiOkResponse({
    description: "One JSON line per request, in order of completion. Empty lines are heartbeats.",
    standardSchema: fetchLineSchema,
  })
  async fetchBatch(
    @CurrentInstallation() installation: Installation,
    @Body({ schema: fetchBatchSchema }) { requests }: FetchBatch,
    @Res() response: Response,
  ): Promise<void> {
    await this.rateLimiter.consume(INSTALLATION_LIMIT, installation.id, requests.length);
    await this.admitRequest(installation, response, (caller) =>
      streamJsonLines(response, (writeLine) =>
        this.batches.fetchBatch(requests, writeLine, caller),
      ),
    );
  }

  /** A POST, so that the image's URL stays out of the access logs of proxies. */
  @Post("image")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    content: { "image/webp": { schema: { type: "string", format: "binary" } } },
    headers: Object.fromEntries(
      Object.values(IMAGE_SIZE_HEADERS).map((name) => [name, { schema: { type: "integer" } }]),
    ),
  })
  async fetchImage(
    @CurrentInstallation() installation: Installation,
    @Body({ schema: imageRequestSchema }) body: ImageRequest,
    @Res() response: Response,
  ): Promise<void> {
    await this.rateLimiter.consume(INSTALLATION_LIMIT, installation.id);
    await this.admitRequest(installation, response, async (caller) => {
      const { bytes, size } = await this.images.fetchImage(body, caller);
      response
        .type("image/webp")
        .set({
          [IMAGE_SIZE_HEADERS.width]: size.width,
          [IMAGE_SIZE_HEADERS.height]: size.height,
          [IMAGE_SIZE_HEADERS.naturalWidth]: size.naturalWidth,
          [IMAGE_SIZE_HEADERS.naturalHeight]: size.naturalHeight,
        })
        .send(bytes);
    });
  }

  private async admitRequest(
    { id: installationId }: Installation,
    response: Response,
    handleRequest: (caller: FetchCaller) => Promise<void>,
  ): Promise<void> {
    const controller = new AbortController();
    setMaxListeners(0, controller.signal);
    finished(response, () => controller.abort());
    const caller = { installationId, signal: controller.signal };
    if (await this.openRequests.runIfWithinLimits(installationId, 1, () => handleRequest(caller)))
      return;
    const { perInstallation, perProcess } = OPEN_REQUEST_LIMITS;
    throw new ApiException(
      HttpStatus.TOO_MANY_REQUESTS,
      "rateLimited",
      `The limit of ${perInstallation} open requests per device or ${perProcess} in all was reached.`,
      OPEN_REQUEST_RETRY_SECONDS,
    );
  }
}
