import { Body, Controller, HttpCode, HttpStatus, Post, Res } from "@nestjs/common";
import { ApiOkResponse, ApiProduces } from "@nestjs/swagger";
import type { Response } from "express";
import { CurrentInstallation, type Installation } from "../installations/bearer.guard.js";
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

/** Leaves room for a refresh of 1,000 sources with their pages and images. */
const INSTALLATION_LIMIT = { name: "fetches per device", maxCount: 60_000, windowSeconds: 600 };

@Controller()
export class FetchProxyController {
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
    await streamJsonLines(response, (writeLine, signal) =>
      this.batches.fetchBatch(requests, writeLine, signal),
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
    const { bytes, size } = await this.images.fetchImage(body);
    response
      .type("image/webp")
      .set({
        [IMAGE_SIZE_HEADERS.width]: size.width,
        [IMAGE_SIZE_HEADERS.height]: size.height,
        [IMAGE_SIZE_HEADERS.naturalWidth]: size.naturalWidth,
        [IMAGE_SIZE_HEADERS.naturalHeight]: size.naturalHeight,
      })
      .send(bytes);
  }
}
