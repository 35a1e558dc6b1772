/// <reference types="expo/types" />
import { Asset } from "expo-asset";
import { preload } from "expo-audio";
import { SOUNDS } from "../../src/services/audio/sounds";
import { SKIP_PRELOAD_KEY } from "./storageKeys";

const thumbnails = require.context("../../src/catalog", true, /\.webp$/);

// A browser reuses an image without the network for as long as the page holds it.
const heldImages: HTMLImageElement[] = [];

/** A phone has these inside the app. A browser would lose them when offline. */
export function preloadAssets(): void {
  for (const sound of Object.values(SOUNDS)) void preload(sound);
  if (sessionStorage.getItem(SKIP_PRELOAD_KEY)) return;
  for (const name of thumbnails.keys()) {
    const image = new Image();
    image.fetchPriority = "low";
    image.src = Asset.fromModule(thumbnails<number>(name)).uri;
    heldImages.push(image);
  }
}
