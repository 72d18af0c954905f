import { isSyncedKind } from "@/domain/records/schemas";
import { parseVersion } from "@/domain/sync/parseVersion";

import { FAKE_OFFER_CODE } from "./createFakeBilling";
import { type FakeRecord, FakeScope } from "./fakeSyncScope";

const MAX_PUSH_RECORD_COUNT = 500;
const MAX_REQUEST_BYTES = 2 * 1024 * 1024;

interface Installation {
  id: string;
  name: string;
  scope: FakeScope;
}

interface RequestBody {
  deviceName: string;
  code: string;
  scopeId?: string;
  records: FakeRecord[];
}

export function createRefusal(status: number, code: string): Response {
  return Response.json({ code, message: code }, { status });
}

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;

/** The sync endpoints in memory, with the pairing and entitlement routes that the engine uses. */
export function createFakeSyncServer(getTime = () => Date.now()) {
  /** By token, which is also the device's id. */
  const installations = new Map<string, Installation>();
  const pairingCodes = new Map<string, Installation>();
  const limits = { quotaBytes: Infinity };
  let offerCodeScope: FakeScope | null = null;
  let lastId = 0;

  const createId = () => String(++lastId).padStart(10, "0");
  const getMembers = (scope: FakeScope) =>
    [...installations.values()].filter((installation) => installation.scope === scope);

  function moveOfferCode(scope: FakeScope): void {
    offerCodeScope?.setUnlocked(false, getTime());
    offerCodeScope = scope;
    scope.setUnlocked(true, getTime());
  }

  function moveInstallation(installation: Installation, scope: FakeScope): Response {
    if (offerCodeScope === installation.scope) moveOfferCode(scope);
    installation.scope = scope;
    return Response.json({ scopeId: scope.id });
  }

  function pushRecords(scope: FakeScope, body: RequestBody): Response {
    const records = body.records.flatMap((record) => parseVersion(record) ?? []);
    const validCount = records.filter((record) => isSyncedKind(record.kind)).length;
    if (validCount < body.records.length || validCount > MAX_PUSH_RECORD_COUNT) {
      return createRefusal(400, "invalidRequest");
    }
    if ((body.scopeId ?? scope.id) !== scope.id) return createRefusal(409, "scopeMismatch");
    const serverTime = getTime();
    const corrections = scope.pushRecords(records, serverTime, limits.quotaBytes);
    if (!corrections) return createRefusal(413, "quotaExceeded");
    return Response.json({ scopeId: scope.id, serverTime, corrections });
  }

  function handleRequest(caller: Installation, method: string, url: URL, body: RequestBody) {
    const { scope } = caller;
    switch (`${method} ${url.pathname.replace(/\d+$/, "{id}")}`) {
      case "POST /sync/push":
        return pushRecords(scope, body);
      case "GET /sync/pull": {
        const page = scope.pullPage(Number(url.searchParams.get("since")));
        return Response.json({ scopeId: scope.id, serverTime: getTime(), ...page });
      }
      case "POST /pairing-codes": {
        const code = createId();
        pairingCodes.set(code, caller);
        return Response.json({ code, expiresInSeconds: 300 }, { status: 201 });
      }
      case "POST /pairing-codes/redeem": {
        const code = body.code.replace(/\W/g, "");
        const issuer = pairingCodes.get(code);
        if (!issuer) return createRefusal(404, "invalidCode");
        if (issuer.scope === scope) return createRefusal(409, "sameScope");
        pairingCodes.delete(code);
        return moveInstallation(caller, issuer.scope);
      }
      case "GET /devices":
        return Response.json({
          devices: getMembers(scope).map(({ id, name }) => ({
            id,
            name,
            isCurrent: id === caller.id,
            createdAt: 0,
            lastSyncedAt: null,
          })),
        });
      case "DELETE /devices/{id}": {
        const device = getMembers(scope).find(({ id }) => url.pathname.endsWith(id));
        if (!device) return createRefusal(404, "notFound");
        installations.delete(device.id);
        return new Response(null, { status: 204 });
      }
      case "DELETE /scope": {
        const response = moveInstallation(caller, new FakeScope(createId()));
        getMembers(scope).forEach(({ id }) => installations.delete(id));
        return response;
      }
      case "GET /entitlement":
        return Response.json(scope.getEntitlement());
      case "POST /entitlement/redeem":
        if (body.code !== FAKE_OFFER_CODE) return createRefusal(404, "invalidCode");
        moveOfferCode(scope);
        return Response.json(scope.getEntitlement());
      default:
        return createRefusal(404, "notFound");
    }
  }

  const fetch: typeof globalThis.fetch = async (input, init = {}) => {
    const url = new URL(String(input));
    const text = String(init.body ?? "{}");
    if (Buffer.byteLength(text) > MAX_REQUEST_BYTES) return createRefusal(413, "requestTooLarge");
    const body = JSON.parse(text) as RequestBody;
    if (url.pathname === "/installations") {
      const [id, scope] = [createId(), new FakeScope(createId())];
      installations.set(id, { id, name: body.deviceName, scope });
      return Response.json({ token: id, scopeId: scope.id }, { status: 201 });
    }
    const token = new Headers(init.headers).get("Authorization")?.replace("Bearer ", "");
    const caller = installations.get(token ?? "");
    if (!caller) return createRefusal(401, "unauthorized");
    return handleRequest(caller, init.method ?? "GET", url, body);
  };

  return {
    fetch,
    limits,
    /** Returns the scopes that have a device, in the order of registration. */
    getScopes: () => [...new Set([...installations.values()].map(({ scope }) => scope))],
  };
}
