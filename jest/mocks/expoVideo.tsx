import { View } from "react-native";

import { MockSharedObject } from "./MockSharedObject";

/** Every player that the current test has created, in creation order. */
export const videoPlayers = [];

beforeEach(() => {
  videoPlayers.length = 0;
});

/** Stays in the `loading` status until the test calls `setStatus`. */
class MockVideoPlayer extends MockSharedObject {
  status = "loading";
  playing = false;
  currentTime = 0;
  duration = 0;
  playbackRate = 1;

  constructor(source) {
    super();
    this.source = source;
  }

  play() {
    this.#setPlaying(true);
  }

  pause() {
    this.#setPlaying(false);
  }

  setStatus(status, error) {
    const oldStatus = this.status;
    this.status = status;
    this.emit("statusChange", { status, oldStatus, error });
  }

  #setPlaying(isPlaying) {
    if (this.playing !== isPlaying) {
      this.playing = isPlaying;
      this.emit("playingChange", { isPlaying, oldIsPlaying: !isPlaying });
    }
  }
}

export function createVideoPlayer(source) {
  const player = new MockVideoPlayer(source);
  videoPlayers.push(player);
  return player;
}

export function VideoView({ player, ...props }) {
  return <View {...props} />;
}
