import { MockSharedObject } from "./MockSharedObject";

/** Every player that the current test has created, in creation order. */
export const audioPlayers = [];

beforeEach(() => {
  audioPlayers.length = 0;
});

/** Stays unloaded until the test calls `updateStatus({ isLoaded: true })`. */
class MockAudioPlayer extends MockSharedObject {
  isLoaded = false;
  playing = false;
  currentTime = 0;
  duration = 0;
  playbackRate = 1;
  setActiveForLockScreen = jest.fn();
  updateLockScreenMetadata = jest.fn();
  clearLockScreenControls = jest.fn();

  constructor(source) {
    super();
    this.source = source;
  }

  get paused() {
    return !this.playing;
  }

  get currentStatus() {
    const { isLoaded, playing, currentTime, duration, playbackRate } = this;
    return { isLoaded, playing, currentTime, duration, playbackRate, didJustFinish: false };
  }

  play() {
    this.updateStatus({ playing: true });
  }

  pause() {
    this.updateStatus({ playing: false });
  }

  replace(source) {
    Object.assign(this, { source, isLoaded: false, currentTime: 0 });
  }

  async seekTo(seconds) {
    this.currentTime = seconds;
  }

  setPlaybackRate(playbackRate) {
    this.playbackRate = playbackRate;
  }

  remove() {
    this.release();
  }

  updateStatus(status) {
    Object.assign(this, status);
    this.emit("playbackStatusUpdate", { ...this.currentStatus, ...status });
  }
}

export function createAudioPlayer(source) {
  const player = new MockAudioPlayer(source);
  audioPlayers.push(player);
  return player;
}

export const setAudioModeAsync = jest.fn(async () => {});
