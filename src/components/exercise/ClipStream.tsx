import { Image } from "expo-image";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import VideoOff from "lucide-react-native/icons/video-off";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { getThumbnail } from "../../catalog/thumbnails";
import type { Exercise } from "../../catalog/types";
import { useServices } from "../../hooks/useServices";
import type { ClipSource } from "../../services/clips/types";
import { radius, space, stroke, useTheme } from "../../theme";
import { runAfterPaint } from "../../utils/runAfterPaint";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { LoopingVideo } from "./LoopingVideo";

/** With no first frame by then, the stream shows as unavailable. A later frame still plays. */
const FIRST_FRAME_TIMEOUT_MS = 8000;

const ICONS = { playing: Pause, paused: Play, unavailable: VideoOff };

interface ClipStreamProps {
  exercise: Exercise;
  path: string;
  inView: boolean;
  /** Asks to be mounted afresh. */
  onRetry: () => void;
}

/** One attempt to play a clip, under its thumbnail until there is a frame to show. */
export function ClipStream({
  exercise,
  path,
  inView,
  onRetry,
}: ClipStreamProps): ReactElement {
  const { t } = useTranslation("exercise");
  const { colors } = useTheme();
  const { audio, clips } = useServices();
  const [paused, setPaused] = useState(useReducedMotion());
  const [hasFrame, setHasFrame] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [hasError, setHasError] = useState(false);
  const [sources, setSources] = useState<ClipSource[]>([]);
  const [source, ...fallbackSources] = sources;
  const hasPlayer = source !== undefined;
  const isUnavailable = hasError || (hasTimedOut && !hasFrame);
  const showsClip = hasFrame && !isUnavailable;
  const state = isUnavailable ? "unavailable" : paused ? "paused" : "playing";

  // Creating a player is a synchronous native call, so the thumbnail is drawn first.
  useEffect(() => {
    if (!inView || hasPlayer) return;
    return runAfterPaint(() => {
      void audio
        .waitUntilVideoAllowed()
        .then(() => clips.findSources(path))
        .then(setSources);
    });
  }, [audio, clips, hasPlayer, inView, path]);

  useEffect(() => {
    if (!hasPlayer || !inView) return;
    const timer = setTimeout(
      () => setHasTimedOut(true),
      FIRST_FRAME_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [hasPlayer, inView]);

  // Coming back into view counts as reopening the exercise.
  useEffect(() => {
    if (isUnavailable && !inView) return onRetry;
  }, [inView, isUnavailable, onRetry]);

  function handleErrorChange(isError: boolean): void {
    if (isError && fallbackSources.length > 0) setSources(fallbackSources);
    else setHasError(isError);
  }

  return (
    <Touchable
      aria-label={t(`video.${state}`)}
      onPress={isUnavailable ? onRetry : () => setPaused(!paused)}
      style={StyleSheet.absoluteFill}
    >
      <View aria-hidden style={styles.layers}>
        {source && (
          <LoopingVideo
            key={source.uri}
            source={source}
            shouldPlay={inView && !paused}
            onErrorChange={handleErrorChange}
            onFirstFrameRender={() => setHasFrame(true)}
            style={styles.clip}
          />
        )}
        {!showsClip && (
          <View
            testID="exercise-still"
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.card }]}
          >
            <Image
              alt=""
              source={getThumbnail(exercise.id)}
              contentFit="contain"
              style={styles.clip}
            />
          </View>
        )}
        {(showsClip || state !== "playing") && (
          <View
            style={[
              styles.sign,
              { backgroundColor: colors.card, borderColor: colors.outline },
            ]}
          >
            <Icon
              icon={ICONS[state]}
              tone="muted"
              size={14}
              filled={!isUnavailable}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, pointerEvents: "none" },
  clip: { position: "absolute", width: "100%", height: "100%" },
  sign: {
    position: "absolute",
    right: space.sm,
    bottom: space.sm,
    padding: 5,
    borderWidth: stroke.hairline,
    borderRadius: radius.round,
  },
});
