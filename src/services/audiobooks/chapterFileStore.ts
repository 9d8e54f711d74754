import { Directory, File, Paths } from "expo-file-system";

export type DownloadOptions = {
  signal: AbortSignal;
  onProgress: (writtenBytes: number) => void;
};

/** One directory of files. Callers keep names only, because iOS moves it with each update. */
export type ChapterFileStore = {
  listFileNames(): Promise<string[]>;
  /** Rejects on an HTTP error, a lost connection, a full disk or an abort. May leave a part. */
  downloadFile(url: string, name: string, options: DownloadOptions): Promise<void>;
  writeText(name: string, text: string): Promise<void>;
  /** Rejects if the file is missing. */
  readText(name: string): Promise<string>;
  /** Returns 0 if the file is missing. */
  getSizeBytes(name: string): Promise<number>;
  /** Returns a URI that plays without a network. */
  getUri(name: string): Promise<string>;
  renameFile(name: string, newName: string): Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile(name: string): Promise<void>;
};

/** Unlike documents, the cache directory is not backed up. The system may purge it at any time. */
function openDirectory(): Directory {
  const directory = new Directory(Paths.cache, "chapters");
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function openFile(name: string): File {
  return new File(openDirectory(), name);
}

export const phoneChapterFileStore: ChapterFileStore = {
  async listFileNames() {
    return openDirectory()
      .list()
      .map((file) => file.name);
  },
  async downloadFile(url, name, { signal, onProgress }) {
    await File.downloadFileAsync(url, openFile(name), {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },
  writeText: async (name, text) => openFile(name).write(text),
  readText: async (name) => openFile(name).text(),
  async getSizeBytes(name) {
    const file = openFile(name);
    return file.exists ? file.size : 0;
  },
  getUri: async (name) => openFile(name).uri,
  renameFile: async (name, newName) => openFile(name).rename(newName),
  async deleteFile(name) {
    const file = openFile(name);
    if (file.exists) file.delete();
  },
};
