import { Injectable } from "@nestjs/common";
import { FetchError } from "./fetch-error.js";
import { createOkResult, getNotModifiedResult, refreshValidators } from "./fetch-results.js";
import type { FetchResult, Validators } from "./fetch.schemas.js";
import { stripPage } from "./strip-page.js";
import type { FetchCaller } from "./upstream-request.js";
import { UpstreamService } from "./upstream.service.js";

const ACCEPT = "text/html, application/xhtml+xml, */*;q=0.5";
const PAGE_MEDIA_TYPE_PATTERN = /^(text\/(html|plain|xml)|application\/(xhtml\+)?xml|)$/;

/** Pages are not cached, so the server keeps no record of what was read. */
@Injectable()
export class PageService {
  constructor(private readonly upstream: UpstreamService) {}

  async fetchPage(
    url: URL,
    validators: Validators | undefined,
    caller: FetchCaller,
  ): Promise<FetchResult> {
    const response = await this.upstream.download({
      url,
      accept: ACCEPT,
      isMediaTypeAccepted: (mediaType) => PAGE_MEDIA_TYPE_PATTERN.test(mediaType),
      validators,
      ...caller,
    });
    if (response.bytes) {
      const result = createOkResult(response, response.bytes, stripPage);
      return getNotModifiedResult(result.validators, validators) ?? result;
    }
    if (!validators) throw new FetchError("httpError", { httpStatus: 304 });
    return { status: "notModified", validators: refreshValidators(validators, response) };
  }
}
