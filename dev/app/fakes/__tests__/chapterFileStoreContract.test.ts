import { Blob as NodeBlob } from "node:buffer";
import { URL as NodeUrl } from "node:url";

import { FakeChapterFileStore } from "@/services/audiobooks/__tests__/fakeChapterFileStore";
import { phoneChapterFileStore } from "@/services/audiobooks/chapterFileStore";

import { createBrowserChapterFileStore } from "../browserChapterFileStore";

const AUDIO_URL = "https://media.test/chapter.m4a";
/** What expo-file-system's own mock of its native module downloads. */
const AUDIO_BODY = `mock:${AUDIO_URL}`;

/** Node has the web's `Response` and `Blob`, but no Cache Storage. */
function createBrowserStore() {
  const responses = new Map<string, Response>();
  const cache = {
    match: async (url: string) => responses.get(url)?.clone(),
    put: async (url: string, response: Response) => void responses.set(url, response),
    delete: async (url: string) => responses.delete(url),
    keys: async () => [...responses.keys()].map((url) => ({ url })),
  };
  async function fetchAudio(_: string, { signal }: RequestInit) {
    if (signal?.aborted) throw new Error("aborted");
    return new Response(AUDIO_BODY);
  }
  Object.assign(globalThis, { Blob: NodeBlob, URL: NodeUrl, fetch: fetchAudio });
  return createBrowserChapterFileStore({ open: async () => cache } as unknown as CacheStorage);
}

describe.each([
  ["phone", () => phoneChapterFileStore],
  ["browser", createBrowserStore],
  ["in-memory", () => new FakeChapterFileStore(new Map([[AUDIO_URL, AUDIO_BODY]]))],
])("the %s file store", (_, createStore) => {
  const store = createStore();
  const downloadAudio = (signal = new AbortController().signal, onProgress = jest.fn()) =>
    store.downloadFile(AUDIO_URL, "a.part", { signal, onProgress });

  afterEach(async () => {
    for (const name of await store.listFileNames()) await store.deleteFile(name);
  });

  test("stores a download under its name", async () => {
    await downloadAudio();
    expect(await store.listFileNames()).toEqual(["a.part"]);
    expect(await store.getSizeBytes("a.part")).toBe(AUDIO_BODY.length);
  });

  test("reports a download's progress up to its size", async () => {
    const onProgress = jest.fn();
    await downloadAudio(undefined, onProgress);
    expect(onProgress).toHaveBeenLastCalledWith(AUDIO_BODY.length);
  });

  test("rejects an aborted download", async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(downloadAudio(controller.signal)).rejects.toThrow();
  });

  test("reads text as it was written", async () => {
    await store.writeText("a.json", "“ˈsɛlə”");
    expect(await store.readText("a.json")).toBe("“ˈsɛlə”");
  });

  test("renames a file with its content", async () => {
    await downloadAudio();
    await store.renameFile("a.part", "a.m4a");
    expect(await store.listFileNames()).toEqual(["a.m4a"]);
    expect(await store.readText("a.m4a")).toBe(AUDIO_BODY);
  });

  test("gives a file one local URI", async () => {
    await downloadAudio();
    const uri = await store.getUri("a.part");
    expect(uri).toMatch(/^(file|blob):/);
    expect(await store.getUri("a.part")).toBe(uri);
  });

  test("gives a deleted file the size 0", async () => {
    await downloadAudio();
    await store.deleteFile("a.part");
    expect(await store.getSizeBytes("a.part")).toBe(0);
  });

  test("rejects reading a missing file", async () => {
    await expect(store.readText("missing.json")).rejects.toThrow();
  });

  test("accepts deleting a missing file", async () => {
    await expect(store.deleteFile("missing.m4a")).resolves.toBeUndefined();
  });
});
