import { isCancel, type AxiosAdapter } from "axios";
import { z } from "zod";

import { FakeApi, HttpFailure } from "@/testing/fakeApi";

import { ApiError, createApiClient, isNotFoundError } from "../apiClient";

const BASE_URL = "http://127.0.0.1:0";
const schema = z.object({ count: z.number() });

function createClient(routes: FakeApi["routes"]) {
  return createApiClient(BASE_URL, new FakeApi(routes).adapter);
}

test("a valid body is returned", async () => {
  await expect(createClient({ "/a": { count: 2 } }).get("/a", schema)).resolves.toEqual({
    count: 2,
  });
});

test("an error page with status 200 is an ApiError", async () => {
  const client = createClient({ "/a": () => "<html>Sign in to Wi-Fi</html>" });
  await expect(client.get("/a", schema)).rejects.toBeInstanceOf(ApiError);
});

test.each([
  [404, true],
  [500, false],
])("status %d is a not-found error: %s", async (status, expected) => {
  const client = createClient({ "/a": () => Promise.reject(new HttpFailure(status)) });
  expect(await client.get("/a", schema).catch(isNotFoundError)).toBe(expected);
});

test("a request has a 15 s timeout and is not retried", async () => {
  const adapter = jest.fn(new FakeApi().adapter as AxiosAdapter);
  await expect(createApiClient(BASE_URL, adapter).get("/a", schema)).rejects.toThrow(ApiError);
  expect(adapter.mock.calls.map(([config]) => config.timeout)).toEqual([15_000]);
});

test("an aborted request is a cancellation, not an ApiError", async () => {
  const controller = new AbortController();
  const request = createClient({ "/a": { count: 2 } }).get("/a", schema, {
    signal: controller.signal,
  });
  controller.abort();
  expect(await request.catch(isCancel)).toBe(true);
});
