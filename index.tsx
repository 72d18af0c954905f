import { registerApp } from "@/app/registerApp";
import { createServerBilling } from "@/services/billing/serverBilling";

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error("EXPO_PUBLIC_SERVER_URL must be set when the app is built");

registerApp({ serverUrl, createBilling: createServerBilling });
