import type { LookupAddress } from "node:dns";
import { isIP, type LookupFunction } from "node:net";
import { createSecureContext, rootCertificates, type SecureContext } from "node:tls";
import { buildConnector } from "undici";
import type { NetworkOptions } from "./network-options.js";

export class AddressNotAllowedError extends Error {
  constructor() {
    super("The host does not resolve to a public address.");
  }
}

/** Applies the address check to outbound connections of any protocol. */
export class NetworkPolicy {
  /** Pass as the TLS option `secureContext`. Undefined selects the default trust store. */
  readonly secureContext: SecureContext | undefined;

  constructor(private readonly options: NetworkOptions) {
    const certificates = options.trustedCertificates ?? [];
    this.secureContext =
      certificates.length > 0
        ? createSecureContext({ ca: [...rootCertificates, ...certificates] })
        : undefined;
  }

  /**
   * Resolves a hostname or IP literal, and rejects unless every address is allowed. Connect to a
   * returned address, never to the hostname: a second lookup could give another answer.
   */
  async resolveAllowedAddresses(hostname: string): Promise<[LookupAddress, ...LookupAddress[]]> {
    const family = isIP(hostname);
    const addresses = family
      ? [{ address: hostname, family }]
      : await this.options.resolveHost(hostname);
    const [first, ...rest] = addresses;
    if (
      !first ||
      addresses.some(({ address }) => !this.options.isAddressAllowed(address, hostname))
    ) {
      throw new AddressNotAllowedError();
    }
    return [first, ...rest];
  }

  /** Creates an undici connector that checks the address of every new connection. */
  createConnector(timeout: number): buildConnector.connector {
    const connect = buildConnector({
      lookup: this.lookup,
      secureContext: this.secureContext,
      timeout,
    });
    const connectIfAllowed: buildConnector.connector = (target, callback) => {
      const { hostname } = target;
      // Node.js skips `lookup` for an IP literal.
      if (isIP(hostname) && !this.options.isAddressAllowed(hostname, hostname)) {
        queueMicrotask(() => callback(new AddressNotAllowedError(), null));
      } else {
        connect(target, callback);
      }
    };
    return this.options.wrapConnector?.(connectIfAllowed) ?? connectIfAllowed;
  }

  /** The `lookup` option of net.connect and tls.connect. It is not called for an IP literal. */
  readonly lookup: LookupFunction = (hostname, { all }, callback) => {
    this.resolveAllowedAddresses(hostname).then(
      (addresses) => {
        if (all) callback(null, addresses);
        else callback(null, addresses[0].address, addresses[0].family);
      },
      (error: unknown) => callback(error as Error, []),
    );
  };
}
