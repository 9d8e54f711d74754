import { AxiosError, type AxiosAdapter, type AxiosResponse } from "axios";

/** `params` holds the query parameters, or the body of a POST. */
export type ApiRequest = { path: string; params: Record<string, any> };

type Handler = (params: ApiRequest["params"]) => unknown;

/** Thrown by a handler to answer with an HTTP error status. */
export class HttpFailure extends Error {
  constructor(readonly status: number) {
    super(`HTTP status ${status}`);
  }
}

/** An HTTP adapter for `Services`. A path without a route fails like an unreachable server. */
export class FakeApi {
  readonly requests: ApiRequest[] = [];

  /** Each route is a response body, or a function that returns one or a promise of one. */
  constructor(readonly routes: Record<string, object | Handler> = {}) {}

  adapter: AxiosAdapter = async (config) => {
    const path = decodeURIComponent(config.url ?? "");
    const params = config.data ? JSON.parse(config.data) : (config.params ?? {});
    this.requests.push({ path, params });
    const route = this.routes[path];
    if (!route) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

    const response: AxiosResponse = {
      data: null,
      status: 200,
      statusText: "",
      headers: {},
      config,
    };
    try {
      return { ...response, data: typeof route === "function" ? await route(params) : route };
    } catch (error) {
      if (!(error instanceof HttpFailure)) throw error;
      const failure = { ...response, status: error.status };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, failure);
    }
  };
}
