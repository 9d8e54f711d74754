import type { ChapterFileStore, DownloadOptions } from "../chapterFileStore";

/** Each fault but `errorPage` happens after half of the file is written. */
export type DownloadFault = "disconnect" | "stall" | "truncate" | "errorPage";

/** Files in memory, as strings of one byte per character. `bodies` stands for the media server. */
export class FakeChapterFileStore implements ChapterFileStore {
  readonly files = new Map<string, string>();
  readonly faults = new Map<string, DownloadFault>();
  readonly requestedUrls: string[] = [];
  capacityBytes = Infinity;
  private readonly stalledDownloads = new Map<string, () => void>();

  constructor(readonly bodies = new Map<string, string>()) {}

  async downloadFile(url: string, name: string, { signal, onProgress }: DownloadOptions) {
    if (signal.aborted) throw new Error("aborted");
    this.requestedUrls.push(url);
    const body = this.bodies.get(url);
    const fault = this.faults.get(url);
    if (body === undefined) throw new Error(`url ${url} is unreachable`);
    if (fault === "errorPage") return this.writeText(name, "<html>Sign in to Wi-Fi</html>");

    await this.writeText(name, body.slice(0, body.length / 2));
    onProgress(body.length / 2);
    if (fault === "truncate") return;
    if (fault === "disconnect") throw new Error("connection lost");
    if (fault === "stall") {
      await new Promise<void>((resolve, reject) => {
        this.stalledDownloads.set(url, resolve);
        signal.addEventListener("abort", () => reject(new Error("aborted")));
      });
    }
    await this.writeText(name, body);
    onProgress(body.length);
  }

  resumeDownload(url: string) {
    this.faults.delete(url);
    this.stalledDownloads.get(url)?.();
  }

  async writeText(name: string, text: string) {
    this.files.delete(name);
    const usedBytes = [...this.files.values()].join("").length;
    if (usedBytes + text.length > this.capacityBytes) throw new Error("no space left on device");
    this.files.set(name, text);
  }

  async readText(name: string) {
    const text = this.files.get(name);
    if (text === undefined) throw new Error(`file ${name} is missing`);
    return text;
  }

  async renameFile(name: string, newName: string) {
    this.files.set(newName, await this.readText(name));
    this.files.delete(name);
  }

  listFileNames = async () => [...this.files.keys()];
  getSizeBytes = async (name: string) => this.files.get(name)?.length ?? 0;
  getUri = async (name: string) => `file:///chapters/${name}`;
  deleteFile = async (name: string) => void this.files.delete(name);
}
