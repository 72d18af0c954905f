import { useMutation, type UseMutationOptions } from "@tanstack/react-query";

import type { Services } from "@/services/createServices";
import { useServices } from "@/services/ServicesContext";

/**
 * Runs a write or a server call, also offline. A failure is shown as a toast, unless `options`
 * has an `onError` of its own.
 */
export function useAction<Variables = void, Result = unknown>(
  action: (services: Services, variables: Variables) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Variables>, "onSuccess" | "onError">,
) {
  const services = useServices();
  return useMutation({
    mutationFn: (variables: Variables) => action(services, variables),
    networkMode: "always",
    ...options,
  });
}
