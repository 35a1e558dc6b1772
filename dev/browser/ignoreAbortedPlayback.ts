/**
 * A browser rejects `play()` if the media is paused or removed before it starts, and
 * expo-video's and expo-audio's web players do not catch that. A phone has no such error.
 */
export function ignoreAbortedPlayback(): void {
  window.addEventListener("unhandledrejection", (event) => {
    const error: unknown = event.reason;
    if (
      error instanceof DOMException &&
      error.name === "AbortError" &&
      error.message.includes("play()")
    )
      event.preventDefault();
  });
}
