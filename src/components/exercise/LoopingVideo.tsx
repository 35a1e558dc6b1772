import { useEvent } from "expo";
import {
  useVideoPlayer,
  VideoView,
  type VideoPlayer,
  type VideoViewProps,
} from "expo-video";
import { useEffect, type ReactElement } from "react";
import { useServices } from "../../hooks/useServices";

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
  url: string;
  shouldPlay: boolean;
  onErrorChange: (hasError: boolean) => void;
}

export function LoopingVideo({
  url,
  shouldPlay,
  onErrorChange,
  ...viewProps
}: LoopingVideoProps): ReactElement {
  const { audio } = useServices();
  const player = useVideoPlayer(url, loopSilently);
  const { status } = useEvent(player, "statusChange", {
    status: player.status,
  });

  useEffect(() => onErrorChange(status === "error"), [status, onErrorChange]);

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
