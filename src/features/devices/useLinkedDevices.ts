import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/services/ServicesContext";

export const DEVICES_QUERY_KEY = ["linkedDevices"];

export function useLinkedDevices(refetchInterval: number) {
  const { sync } = useServices();
  return useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: sync.listDevices,
    networkMode: "always",
    retry: false,
    refetchInterval,
  });
}
