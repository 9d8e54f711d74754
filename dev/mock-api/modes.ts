export const MOCK_API_MODES = ["normal", "delay", "500", "offline"] as const;
export type MockApiMode = (typeof MOCK_API_MODES)[number];

/** `GET` returns `{ mode }`; `PUT` with that body sets it. */
export const MODE_PATH = "/mock/mode";
