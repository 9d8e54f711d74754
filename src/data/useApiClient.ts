import { useServices } from "@/services/ServicesContext";

import { createApiClient, type ApiClient } from "./apiClient";

export function useApiClient(): ApiClient {
  const { apiUrl, httpAdapter } = useServices();
  return createApiClient(apiUrl, httpAdapter);
}
