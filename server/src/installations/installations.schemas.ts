import { z } from "zod";

const MAX_DEVICE_NAME_LENGTH = 100;

export const registrationRequestSchema = z
  .object({
    // The name comes from the operating system, so it is cleaned instead of refused.
    deviceName: z.string().overwrite((name) =>
      name
        .replace(/\p{Cc}/gu, "")
        .trim()
        .slice(0, MAX_DEVICE_NAME_LENGTH),
    ),
  })
  .meta({ id: "RegistrationRequest" });
export type RegistrationRequest = z.infer<typeof registrationRequestSchema>;

export const registrationSchema = z
  .object({ token: z.string(), scopeId: z.string() })
  .meta({ id: "Registration" });
export type Registration = z.infer<typeof registrationSchema>;

export const scopeSchema = z.object({ scopeId: z.string() }).meta({ id: "Scope" });
export type Scope = z.infer<typeof scopeSchema>;

export const pairingCodeSchema = z
  .object({ code: z.string(), expiresInSeconds: z.int() })
  .meta({ id: "PairingCode" });
export type PairingCode = z.infer<typeof pairingCodeSchema>;

const deviceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    isCurrent: z.boolean(),
    createdAt: z.int(),
    lastSyncedAt: z.int().nullable(),
  })
  .meta({ id: "Device" });

export const deviceListSchema = z
  .object({ devices: z.array(deviceSchema) })
  .meta({ id: "DeviceList" });
export type DeviceList = z.infer<typeof deviceListSchema>;
