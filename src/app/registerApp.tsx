import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { registerBackgroundWork } from "@/services/background/registerBackgroundWork";

import { createDeviceServices, type AppConfiguration } from "./createDeviceServices";
import { Root } from "./Root";
import { scheduleLaunch } from "./scheduleLaunch";
import { watchConnection } from "./watchConnection";

/** Starts the app. The services perform no I/O until they are first used. */
export function registerApp(configuration: AppConfiguration): void {
  scheduleLaunch(() => {
    const services = createDeviceServices(configuration);
    void preventAutoHideAsync();
    watchConnection();
    registerBackgroundWork(() => services);
    registerRootComponent(() => <Root services={services} />);
  });
}
