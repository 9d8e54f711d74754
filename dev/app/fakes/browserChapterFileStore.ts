import type { ChapterFileStore } from "@/services/audiobooks/chapterFileStore";

const CACHE_NAME = "chapters";

/** Cache Storage takes URLs as keys. This one is never requested. */
const getKey = (name: string) => `http://localhost/${name}`;

/** expo-file-system throws in a browser, so files are kept in Cache Storage and play as blobs. */
export function createBrowserChapterFileStore(storage: CacheStorage): ChapterFileStore {
  const urisByName = new Map<string, string>();

  async function findBlob(name: string): Promise<Blob | undefined> {
    const cache = await storage.open(CACHE_NAME);
    return (await cache.match(getKey(name)))?.blob();
  }

  async function readBlob(name: string): Promise<Blob> {
    const blob = await findBlob(name);
    if (!blob) throw new Error(`file ${name} is missing`);
    return blob;
  }

  async function writeBlob(name: string, blob: Blob): Promise<void> {
    await (await storage.open(CACHE_NAME)).put(getKey(name), new Response(blob));
  }

  async function deleteFile(name: string): Promise<void> {
    const uri = urisByName.get(name);
    if (uri) URL.revokeObjectURL(uri);
    urisByName.delete(name);
    await (await storage.open(CACHE_NAME)).delete(getKey(name));
  }

  return {
    async listFileNames() {
      const requests = await (await storage.open(CACHE_NAME)).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    async downloadFile(url, name, { signal, onProgress }) {
      const response = await fetch(url, { signal, cache: "no-store" });
      if (!response.ok || !response.body) throw new Error(`${url}: status ${response.status}`);
      const reader = response.body.getReader();
      const chunks: BlobPart[] = [];
      let writtenBytes = 0;
      for (let result = await reader.read(); !result.done; result = await reader.read()) {
        chunks.push(result.value);
        writtenBytes += result.value.length;
        onProgress(writtenBytes);
      }
      await writeBlob(name, new Blob(chunks, { type: response.headers.get("Content-Type") ?? "" }));
    },
    writeText: (name, text) => writeBlob(name, new Blob([text])),
    readText: async (name) => (await readBlob(name)).text(),
    getSizeBytes: async (name) => (await findBlob(name))?.size ?? 0,
    async getUri(name) {
      const blob = await readBlob(name);
      const uri = urisByName.get(name) ?? URL.createObjectURL(blob);
      urisByName.set(name, uri);
      return uri;
    },
    async renameFile(name, newName) {
      await writeBlob(newName, await readBlob(name));
      await deleteFile(name);
    },
    deleteFile,
  };
}
