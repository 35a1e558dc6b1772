import { useEvent } from "expo";
import {
  useVideoPlayer,
  type VideoPlayer,
  type VideoPlayerStatus,
} from "expo-video";
import { useEffect } from "react";
import { useServices } from "../../hooks/useServices";

function loopSilently(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // On iOS even a muted video would stop the user's music.
  player.audioMixingMode = "mixWithOthers";
  player.allowsExternalPlayback = false;
  player.keepScreenOnWhilePlaying = false;
}

export function useLoopingPlayer(
  url: string,
  shouldPlay: boolean,
): { player: VideoPlayer; status: VideoPlayerStatus } {
  const { audio } = useServices();
  const player = useVideoPlayer(url, loopSilently);
  const { status } = useEvent(player, "statusChange", {
    status: player.status,
  });

  // Pausing is no part of the clean-up, because on unmounting the player is already released.
  useEffect(() => {
    if (status !== "readyToPlay") return;
    if (!shouldPlay) return player.pause();
    player.play();
    return audio.attachVideo({
      pause: () => player.pause(),
      resume: () => player.play(),
    });
  }, [audio, player, shouldPlay, status]);

  return { player, status };
}
