import { create, isAxiosError, isCancel, type AxiosRequestConfig } from "axios";
import type { ZodType } from "zod";

export const REQUEST_TIMEOUT_MS = 15_000;

type QueryValue = string | number | boolean | undefined;

export type RequestOptions = {
  /** An `undefined` value is omitted; an array repeats its key. */
  params?: Record<string, QueryValue | QueryValue[]>;
  signal?: AbortSignal;
};

export type ApiClient = {
  get<T>(path: string, schema: ZodType<T>, options?: RequestOptions): Promise<T>;
  post<T>(path: string, body: unknown, schema: ZodType<T>, options?: RequestOptions): Promise<T>;
};

/** A timeout, a network failure, a 4xx or 5xx response, or a body that violates its schema. */
export class ApiError extends Error {
  /** `null` when no HTTP error status was received. */
  readonly status: number | null;

  constructor(message: string, status: number | null, cause: unknown) {
    super(message, { cause });
    this.name = "ApiError";
    this.status = status;
  }
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

export function createApiClient(
  baseUrl: string,
  adapter: AxiosRequestConfig["adapter"],
): ApiClient {
  const http = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    adapter,
  });

  async function sendRequest<T>(config: AxiosRequestConfig, schema: ZodType<T>): Promise<T> {
    try {
      const response = await http.request<unknown>(config);
      return schema.parse(response.data);
    } catch (error) {
      if (isCancel(error)) throw error;
      const status = isAxiosError(error) ? (error.response?.status ?? null) : null;
      throw new ApiError(`${config.method} ${config.url} failed: ${String(error)}`, status, error);
    }
  }

  return {
    get: (url, schema, options) => sendRequest({ method: "GET", url, ...options }, schema),
    post: (url, data, schema, options) =>
      sendRequest({ method: "POST", url, data, ...options }, schema),
  };
}
