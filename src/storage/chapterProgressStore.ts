import { createStore } from "zustand/vanilla";

import { NO_PROGRESS, type ChapterProgress, type ProgressByChapterId } from "@/domain/bookProgress";

import { readChapterProgress, writeChapterProgress } from "./chapterProgressRepository";
import type { Database } from "./database";

/** The progress of every chapter, in memory and written through to the database. */
export class ChapterProgressStore {
  readonly store = createStore<ProgressByChapterId>(() => ({}));
  private loading: Promise<void> | null = null;

  constructor(private readonly database: Database) {}

  /** Reads the database once. A failed read is repeated by the next call. */
  load(): Promise<void> {
    this.loading ??= readChapterProgress(this.database).then(
      (progress) => this.store.setState(progress),
      (error: unknown) => {
        this.loading = null;
        throw error;
      },
    );
    return this.loading;
  }

  getProgress(chapterId: string): ChapterProgress {
    return this.store.getState()[chapterId] ?? NO_PROGRESS;
  }

  /** Rejects if the write fails. The change then lasts until the app closes. */
  async updateProgress(chapterId: string, changes: Partial<ChapterProgress>): Promise<void> {
    await this.load();
    const progress = { ...this.getProgress(chapterId), ...changes };
    this.store.setState({ [chapterId]: progress });
    await writeChapterProgress(this.database, chapterId, progress);
  }
}
