import { Module } from "@nestjs/common";
import { BatchService } from "./batch.service.js";
import { FeedCacheRepository } from "./feed-cache.repository.js";
import { FeedService } from "./feed.service.js";
import { FetchProxyController } from "./fetch-proxy.controller.js";
import { ImageService } from "./image.service.js";
import { PageService } from "./page.service.js";
import { UpstreamService } from "./upstream.service.js";

@Module({
  controllers: [FetchProxyController],
  providers: [
    BatchService,
    FeedCacheRepository,
    FeedService,
    ImageService,
    PageService,
    UpstreamService,
  ],
})
export class FetchProxyModule {}
