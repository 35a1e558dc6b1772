import { VideoView } from "expo-video";
import { useEffect, type ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useLoopingPlayer } from "./useLoopingPlayer";

interface LoopingVideoProps {
  url: string;
  shouldPlay: boolean;
  onFirstFrame: () => void;
  onErrorChange: (hasError: boolean) => void;
  style: StyleProp<ViewStyle>;
}

/** Mounting it creates a native player, which is slow. */
export function LoopingVideo({
  url,
  shouldPlay,
  onFirstFrame,
  onErrorChange,
  style,
}: LoopingVideoProps): ReactElement {
  const { player, status } = useLoopingPlayer(url, shouldPlay);
  const hasError = status === "error";
  useEffect(() => onErrorChange(hasError), [hasError, onErrorChange]);
  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rounded corners and screen transitions.
      surfaceType="textureView"
      onFirstFrameRender={onFirstFrame}
      style={style}
    />
  );
}
