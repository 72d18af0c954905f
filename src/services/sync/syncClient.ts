import type { Api } from "@/services/api/createApi";
import { getResponseData } from "@/services/api/responses";
import type { components } from "@/services/api/schema.generated";

export type LinkedDevice = components["schemas"]["Device"];
export type PullPage = components["schemas"]["PullResponse"];
export type SyncClient = ReturnType<typeof createSyncClient>;

/** Each call rejects with `ApiError` or `ServerUnreachableError`. */
export function createSyncClient({ client }: Api) {
  return {
    pullPage: async (since: number) =>
      getResponseData(await client.GET("/sync/pull", { params: { query: { since } } })),
    pushRecords: async (body: components["schemas"]["PushRequest"]) =>
      getResponseData(await client.POST("/sync/push", { body })),
    getEntitlement: async () => getResponseData(await client.GET("/entitlement")),
    createPairingCode: async () => getResponseData(await client.POST("/pairing-codes")),
    redeemPairingCode: async (code: string) =>
      getResponseData(await client.POST("/pairing-codes/redeem", { body: { code } })),
    listDevices: async () => getResponseData(await client.GET("/devices")).devices,
    unlinkDevice: async (id: string) =>
      getResponseData(await client.DELETE("/devices/{id}", { params: { path: { id } } })),
    deleteScope: async () => getResponseData(await client.DELETE("/scope")),
  };
}
