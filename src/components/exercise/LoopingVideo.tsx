import { useEvent } from "expo";
import {
  useVideoPlayer,
  VideoView,
  type VideoPlayer,
  type VideoViewProps,
} from "expo-video";
import { useEffect, type ReactElement } from "react";
import { useServices } from "../../hooks/useServices";
import type { ClipSource } from "../../services/clips/types";

function loopSilently(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // On iOS even a muted video would stop the user's music.
  player.audioMixingMode = "mixWithOthers";
  player.allowsExternalPlayback = false;
  player.keepScreenOnWhilePlaying = false;
}

interface LoopingVideoProps extends Pick<
  VideoViewProps,
  "onFirstFrameRender" | "style"
> {
  source: ClipSource;
  shouldPlay: boolean;
  onErrorChange: (hasError: boolean) => void;
}

export function LoopingVideo({
  source,
  shouldPlay,
  onErrorChange,
  ...viewProps
}: LoopingVideoProps): ReactElement {
  const { audio } = useServices();
  const player = useVideoPlayer(source, loopSilently);
  // A cached clip can be ready before useEvent subscribes. So the event only
  // reruns the effects, which read `player.status` themselves.
  const statusEvent = useEvent(player, "statusChange");

  useEffect(
    () => onErrorChange(player.status === "error"),
    [player, statusEvent, onErrorChange],
  );

  // Pausing is no part of the clean-up, because on unmounting the player is already released.
  useEffect(() => {
    if (player.status !== "readyToPlay") return;
    if (!shouldPlay) return player.pause();
    player.play();
    return audio.attachVideo({
      pause: () => player.pause(),
      resume: () => player.play(),
    });
  }, [audio, player, shouldPlay, statusEvent]);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rounded corners and screen transitions.
      surfaceType="textureView"
      {...viewProps}
    />
  );
}
