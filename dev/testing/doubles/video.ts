import type { VideoPlayerStatus } from "expo-video";
import type { ClipSource } from "../../../src/services/clips/types";

export interface VideoPlayerDouble {
  source: ClipSource;
  status: VideoPlayerStatus;
  playing: boolean;
  play(): void;
  pause(): void;
  addListener(): { remove(): void };
}

/** An expo-video player of a cached clip, which becomes ready before a listener can observe it. */
export function createVideoPlayerDouble(source: ClipSource): VideoPlayerDouble {
  const player: VideoPlayerDouble = {
    source,
    status: "loading",
    playing: false,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    addListener() {
      player.status = "readyToPlay";
      return { remove: () => undefined };
    },
  };
  return player;
}
