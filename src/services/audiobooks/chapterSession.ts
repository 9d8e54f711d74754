import { createStore } from "zustand/vanilla";

import type { Audiobook, Chapter, ChapterSummary } from "@/data/generated";
import {
  formatChapterTitle,
  getAdjacentChapter,
  listUpcomingChapters,
  type ChapterProgress,
} from "@/domain/bookProgress";
import { PREFETCH_CHAPTER_COUNT } from "@/domain/chapterCache";
import type { ChapterProgressStore } from "@/storage/chapterProgressStore";

import type { Clock } from "../clock";
import type { LockScreenMetadata } from "../playback/mediaBackend";
import type { Player } from "../playback/player";
import type { PlayerState } from "../playback/playerState";
import { ChapterAudio, createChapterSource } from "./chapterAudio";
import type { ChapterCache, ChapterContent } from "./chapterCache";
import type { ChapterPrefetcher } from "./chapterPrefetcher";
import { SleepTimer } from "./sleepTimer";

/** At most this much listening is lost when the app is killed. */
const POSITION_SAVE_INTERVAL_MS = 3000;

type Dependencies = {
  cache: ChapterCache;
  clock: Clock;
  player: Player;
  prefetcher: ChapterPrefetcher;
  progress: ChapterProgressStore;
};

export type OpenChapter = { book: Audiobook; summary: ChapterSummary } & (
  { status: "loading" | "unavailable"; chapter: null } | { status: "ready"; chapter: Chapter }
);

type SessionState = {
  current: OpenChapter | null;
  /** The chapter that most recently played to its end. */
  endedChapter: Chapter | null;
};

/** The chapter that is open. It outlives screens, so playback goes on behind them. */
export class ChapterSession {
  readonly store = createStore<SessionState>(() => ({ current: null, endedChapter: null }));
  readonly player: Player;
  readonly sleepTimer: SleepTimer;
  private audio: ChapterAudio | null = null;
  private savedPositionMs = 0;

  constructor(private readonly dependencies: Dependencies) {
    this.player = dependencies.player;
    this.sleepTimer = new SleepTimer(this.player, dependencies.clock);
    this.player.store.subscribe((state, previous) => this.handlePlayerChange(state, previous));
  }

  private get current(): OpenChapter | null {
    return this.store.getState().current;
  }

  /** Plays a chapter from its saved position. After a failure, this is also Retry. */
  async play(book: Audiobook, summary: ChapterSummary): Promise<void> {
    if (this.audio && this.current?.summary.id === summary.id) return this.resume(this.audio);

    const { cache, prefetcher } = this.dependencies;
    this.releaseChapter();
    const upcomingChapters = listUpcomingChapters(book, summary.id, PREFETCH_CHAPTER_COUNT);
    prefetcher.retainChapters([summary, ...upcomingChapters]);
    const request: OpenChapter = { book, summary, status: "loading", chapter: null };
    this.store.setState({ current: request });
    const [content] = await Promise.all([
      cache.loadChapter(summary.id).catch(() => null),
      this.preloadStream(request),
    ]);
    if (this.current !== request) return;
    if (content) return this.startChapter(book, summary, content);
    this.player.unload();
    this.store.setState({ current: { ...request, status: "unavailable" } });
  }

  togglePlayback(): void {
    if (this.player.state.isPlaying) this.player.pause();
    else if (this.current) void this.play(this.current.book, this.current.summary);
  }

  close(): void {
    this.releaseChapter();
    this.store.setState({ current: null });
    this.player.unload();
    this.sleepTimer.setSetting("off");
  }

  /** Keeps a cached chapter that is being heard, because deleting it would stop it offline. */
  clearCache(): Promise<void> {
    const { cache, prefetcher } = this.dependencies;
    prefetcher.setUpcomingChapters([]);
    return cache.clear(this.audio?.isPlayingLocalFile ? this.current?.summary.id : null);
  }

  private resume(audio: ChapterAudio): void {
    const { status, positionMs } = this.player.state;
    if (status === "error") audio.playFrom(positionMs);
    else this.player.play();
    void this.cacheChapters(audio);
  }

  /** Loads the audio of a chapter that is not cached, paused, while its text is requested. */
  private async preloadStream(request: OpenChapter): Promise<void> {
    const { cache, progress } = this.dependencies;
    const { book, summary } = request;
    await Promise.all([cache.load(), progress.load().catch(console.warn)]);
    if (this.current !== request || cache.getState(summary.id) === "cached") return;
    const lockScreen = createLockScreenMetadata(book, summary);
    this.player.load(createChapterSource(summary.audioUrl, this.getStartMs(summary), lockScreen));
  }

  /** A chapter that was imported again may be shorter than the saved position. */
  private getStartMs({ id, durationMs }: ChapterSummary): number {
    const { positionMs } = this.dependencies.progress.getProgress(id);
    return positionMs < durationMs ? positionMs : 0;
  }

  private startChapter(book: Audiobook, summary: ChapterSummary, content: ChapterContent): void {
    const lockScreen = createLockScreenMetadata(book, summary);
    const audio = new ChapterAudio(this.player, this.dependencies.cache, content, lockScreen);
    audio.playFrom(this.getStartMs(content.chapter), null);
    this.audio = audio;
    this.store.setState({ current: { book, summary, status: "ready", chapter: content.chapter } });
    this.saveProgress({ positionMs: this.player.state.positionMs });
    void this.cacheChapters(audio);
  }

  /** The prefetch waits for the playing chapter's download, so that they do not compete. */
  private async cacheChapters(audio: ChapterAudio): Promise<void> {
    if (!this.current) return;
    const { cache, prefetcher } = this.dependencies;
    const { book, summary } = this.current;
    const upcomingChapters = listUpcomingChapters(book, summary.id, PREFETCH_CHAPTER_COUNT);
    const upcomingIds = upcomingChapters.map(({ id }) => id);
    cache.setPlayingChapter(summary.id, upcomingIds);
    await audio.download();
    const wasCleared = cache.getState(summary.id) === "none";
    if (this.audio === audio && !wasCleared) prefetcher.setUpcomingChapters(upcomingChapters);
  }

  private releaseChapter(): void {
    this.player.pause();
    this.audio?.release();
    this.audio = null;
    this.dependencies.cache.setPlayingChapter(null);
  }

  private handlePlayerChange(state: PlayerState, previous: PlayerState): void {
    if (!this.audio) return;
    const { hasEnded, isPlaying, positionMs } = state;
    if (hasEnded) {
      if (!previous.hasEnded) this.finishChapter();
      return;
    }
    const hasMoved = Math.abs(positionMs - this.savedPositionMs) >= POSITION_SAVE_INTERVAL_MS;
    if (hasMoved || (previous.isPlaying && !isPlaying)) this.saveProgress({ positionMs });
  }

  private finishChapter(): void {
    if (!this.current) return;
    const { book, summary, chapter } = this.current;
    this.saveProgress({ positionMs: 0, isFinished: true });
    this.store.setState({ endedChapter: chapter });
    const nextChapter = getAdjacentChapter(book, summary.id, 1);
    if (!this.sleepTimer.consumeChapterEnd() && nextChapter) void this.play(book, nextChapter);
  }

  private saveProgress(changes: Pick<ChapterProgress, "positionMs"> & { isFinished?: true }): void {
    if (!this.current) return;
    const { clock, progress } = this.dependencies;
    this.savedPositionMs = changes.positionMs;
    // A full disk must not interrupt playback every few seconds, so the failure is only logged.
    progress
      .updateProgress(this.current.summary.id, { ...changes, playedAtMs: clock.getNowMs() })
      .catch(console.warn);
  }
}

function createLockScreenMetadata(book: Audiobook, summary: ChapterSummary): LockScreenMetadata {
  return { title: formatChapterTitle(summary), artist: book.title, artworkUrl: book.coverUrl };
}
