import { REQUEST_TIMEOUT_MS } from "@/data/apiClient";
import type { Chapter } from "@/data/generated";
import { zChapter } from "@/data/generated/zod.gen";
import type { CacheEntry } from "@/domain/chapterCache";
import { Timer } from "@/utils/timer";

import type { ChapterFileStore, DownloadOptions } from "./chapterFileStore";

const getAudioName = (stem: string) => `${stem}.m4a`;
const getTextName = (stem: string) => `${stem}.json`;
const getTemporaryName = (stem: string) => `${stem}.part`;

/** The two files of a chapter: its audio, and its transcript, quiz and vocabulary as JSON. */
export class ChapterFiles {
  constructor(private readonly fileStore: ChapterFileStore) {}

  /** Returns the size of both files. After a rejection, the caller deletes what was written. */
  async save(stem: string, chapter: Chapter, options: DownloadOptions): Promise<number> {
    const temporaryName = getTemporaryName(stem);
    await this.downloadWithStallTimeout(chapter.audioUrl, temporaryName, options);
    // A truncated body and an error page with status 200 both end without an error.
    const receivedBytes = await this.fileStore.getSizeBytes(temporaryName);
    if (receivedBytes !== chapter.audioBytes) {
      throw new Error(`received ${receivedBytes} bytes; audioBytes is ${chapter.audioBytes}`);
    }
    await this.fileStore.writeText(getTextName(stem), JSON.stringify(chapter));
    await this.fileStore.renameFile(temporaryName, getAudioName(stem));
    return this.measureBytes(stem);
  }

  async isIntact({ fileStem, bytes }: CacheEntry): Promise<boolean> {
    return (await this.measureBytes(fileStem)) === bytes;
  }

  async readChapter(stem: string): Promise<Chapter> {
    return zChapter.parse(JSON.parse(await this.fileStore.readText(getTextName(stem))));
  }

  getAudioUri(stem: string): Promise<string> {
    return this.fileStore.getUri(getAudioName(stem));
  }

  deleteChapter(stem: string): Promise<void> {
    return this.deleteFiles([getAudioName(stem), getTextName(stem), getTemporaryName(stem)]);
  }

  async deleteAllExcept(stems: string[]): Promise<void> {
    const keptNames = new Set(stems.flatMap((stem) => [getAudioName(stem), getTextName(stem)]));
    const names = await this.fileStore.listFileNames();
    await this.deleteFiles(names.filter((name) => !keptNames.has(name)));
  }

  /** A file that cannot be deleted now is deleted on the next launch. */
  private async deleteFiles(names: string[]): Promise<void> {
    await Promise.all(names.map((name) => this.fileStore.deleteFile(name).catch(console.warn)));
  }

  private async measureBytes(stem: string): Promise<number> {
    const audioBytes = await this.fileStore.getSizeBytes(getAudioName(stem));
    return audioBytes + (await this.fileStore.getSizeBytes(getTextName(stem)));
  }

  private async downloadWithStallTimeout(
    url: string,
    name: string,
    { signal, onProgress }: DownloadOptions,
  ): Promise<void> {
    // React Native lacks `AbortSignal.any`.
    const controller = new AbortController();
    const abortDownload = () => controller.abort();
    signal.addEventListener("abort", abortDownload);
    if (signal.aborted) abortDownload();

    const stallTimer = new Timer();
    stallTimer.start(REQUEST_TIMEOUT_MS, abortDownload);
    try {
      await this.fileStore.downloadFile(url, name, {
        signal: controller.signal,
        onProgress(writtenBytes) {
          stallTimer.start(REQUEST_TIMEOUT_MS, abortDownload);
          onProgress(writtenBytes);
        },
      });
    } finally {
      stallTimer.cancel();
    }
  }
}
