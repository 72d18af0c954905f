import { z } from "zod";

const MAX_BATCH_SIZE = 100;
const MAX_IMAGE_WIDTH = 4_096;

export const IMAGE_SIZE_HEADERS = {
  width: "Image-Width",
  height: "Image-Height",
  naturalWidth: "Image-Natural-Width",
  naturalHeight: "Image-Natural-Height",
} as const;

const validatorsSchema = z
  .object({
    etag: z.string().nullable(),
    lastModified: z.string().nullable(),
    bodyHash: z.string().nullable(),
  })
  .meta({ id: "Validators" });
export type Validators = z.infer<typeof validatorsSchema>;

// A malformed URL is an error result of its own request, so it does not fail the batch here.
const fetchRequestSchema = z
  .object({
    url: z.string(),
    kind: z.enum(["feed", "page"]),
    validators: validatorsSchema.optional(),
  })
  .meta({ id: "FetchRequest" });
export type FetchRequest = z.infer<typeof fetchRequestSchema>;

export const fetchBatchSchema = z
  .object({ requests: z.array(fetchRequestSchema).min(1).max(MAX_BATCH_SIZE) })
  .meta({ id: "FetchBatch" });
export type FetchBatch = z.infer<typeof fetchBatchSchema>;

const fetchResultSchema = z
  .discriminatedUnion("status", [
    z.object({
      status: z.literal("ok"),
      url: z.string(),
      isPermanentRedirect: z.boolean(),
      contentType: z.string().nullable(),
      body: z.string(),
      validators: validatorsSchema,
    }),
    z.object({ status: z.literal("notModified"), validators: validatorsSchema }),
    z.object({
      status: z.literal("error"),
      code: z.enum([
        "invalidUrl",
        "addressNotAllowed",
        "connectionFailed",
        "timeout",
        "tooLarge",
        "tooManyRedirects",
        "unsupportedContent",
        "rateLimited",
        "httpError",
      ]),
      httpStatus: z.int().nullable(),
      retryAfterSeconds: z.int().nullable(),
    }),
  ])
  .meta({ id: "FetchResult" });
export type FetchResult = z.infer<typeof fetchResultSchema>;
export type OkResult = Extract<FetchResult, { status: "ok" }>;
export type ErrorResult = Extract<FetchResult, { status: "error" }>;

export const fetchLineSchema = z
  .object({ index: z.int(), result: fetchResultSchema })
  .meta({ id: "FetchLine" });
export type FetchLine = z.infer<typeof fetchLineSchema>;

export const imageRequestSchema = z
  .object({
    url: z.string(),
    width: z
      .number()
      .positive()
      .overwrite((width) => Math.min(Math.ceil(width), MAX_IMAGE_WIDTH)),
  })
  .meta({ id: "ImageRequest" });
export type ImageRequest = z.infer<typeof imageRequestSchema>;
