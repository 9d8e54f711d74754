import { waitForState } from "@/utils/waitForState";

import type { LockScreenMetadata, MediaSource } from "../playback/mediaBackend";
import type { Player } from "../playback/player";
import type { PlayerState } from "../playback/playerState";
import type { ChapterCache, ChapterContent } from "./chapterCache";

export function createChapterSource(
  url: string,
  startMs: number,
  lockScreen: LockScreenMetadata,
): MediaSource {
  return { kind: "audio", url, startMs, playsInBackground: true, lockScreen };
}

/** Keeps `player` on one chapter's cached file while that exists, and on its stream otherwise. */
export class ChapterAudio {
  private localUri: string | null;
  private isLoadingSource = false;
  private readonly unsubscribers: (() => void)[];

  constructor(
    private readonly player: Player,
    private readonly cache: ChapterCache,
    private readonly content: ChapterContent,
    private readonly lockScreen: LockScreenMetadata,
  ) {
    this.localUri = content.localAudioUri;
    this.unsubscribers = [
      player.store.subscribe((state, previous) => this.handlePlayerChange(state, previous)),
      cache.index.store.subscribe(() => void this.refreshLocalUri()),
    ];
  }

  get isPlayingLocalFile(): boolean {
    return this.player.state.isPlaying && this.player.state.url === this.localUri;
  }

  private get isReleased(): boolean {
    return this.unsubscribers.length === 0;
  }

  private get preferredUrl(): string {
    return this.localUri ?? this.content.chapter.audioUrl;
  }

  /** Plays the preferred source, loading it if necessary, and keeps a sentence loop. */
  playFrom(startMs: number, loopRange = this.player.state.loopRange): void {
    const { lockScreen, preferredUrl: url } = this;
    this.isLoadingSource = true;
    if (this.player.hasSource(url)) this.player.seekTo(startMs);
    else this.player.load(createChapterSource(url, startMs, lockScreen));
    this.player.setLoop(loopRange);
    this.player.play();
    this.isLoadingSource = false;
  }

  /** Waits until the stream has loaded or failed, because both would share the bandwidth. */
  async download(): Promise<void> {
    await waitForState(this.player.store, ({ status }) => status !== "loading");
    if (this.isReleased) return;
    const { chapter } = this.content;
    await this.cache.download(chapter, { reason: "playback", chapter });
  }

  release(): void {
    for (const unsubscribe of this.unsubscribers.splice(0)) unsubscribe();
  }

  private handlePlayerChange(state: PlayerState, previous: PlayerState): void {
    if (this.isLoadingSource) return;
    if (state.status === "error" && previous.status !== "error") {
      this.handleError(previous.isPlaying);
    } else if (state.isPlaying && !previous.isPlaying) {
      if (this.cache.getState(this.content.chapter.id) === "failed") void this.download();
      this.switchSourceIfPlaying();
    }
  }

  private handleError(wasPlaying: boolean): void {
    const { url, positionMs } = this.player.state;
    if (url === this.localUri) {
      this.localUri = null;
      void this.cache.markUnplayable(this.content.chapter.id);
    }
    if (wasPlaying && url !== this.preferredUrl) this.playFrom(positionMs);
  }

  private async refreshLocalUri(): Promise<void> {
    const { id } = this.content.chapter;
    const entry = this.cache.index.getEntry(id);
    const localUri = await this.cache.getLocalAudioUri(id).catch(() => null);
    if (this.isReleased || entry !== this.cache.index.getEntry(id)) return;
    this.localUri = localUri;
    this.switchSourceIfPlaying();
  }

  /** A paused player switches when it resumes: loading now would cancel Word Sheet's resume. */
  private switchSourceIfPlaying(): void {
    const { isPlaying, url } = this.player.state;
    if (isPlaying && url !== this.preferredUrl) this.playFrom(this.player.getLivePositionMs());
  }
}
