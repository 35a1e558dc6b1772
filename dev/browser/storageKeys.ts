/** With this key in sessionStorage, the page does not preload the thumbnails. */
export const SKIP_PRELOAD_KEY = "skipThumbnailPreload";
