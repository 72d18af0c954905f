import { type Certificate, createCA, createCert } from "mkcert";

const VALIDITY_DAYS = 2;

/** A server's key and certificate, and the certificate of the authority that signed it. */
export type TestCertificate = Certificate & { ca: string };

export async function createTestCertificate(hostname: string): Promise<TestCertificate> {
  const ca = await createCA({
    organization: "Endpaper tests",
    countryCode: "GH",
    state: "Test",
    locality: "Test",
    validity: VALIDITY_DAYS,
  });
  const certificate = await createCert({ ca, domains: [hostname], validity: VALIDITY_DAYS });
  return { ...certificate, ca: ca.cert };
}
