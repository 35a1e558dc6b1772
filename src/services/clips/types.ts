/** A source for expo-video. */
export interface ClipSource {
  uri: string;
  useCaching: boolean;
}

export interface DownloadState {
  status: "idle" | "downloading" | "failed";
  /** The size of the complete files on the device. */
  downloadedBytes: number;
  totalBytes: number;
}

/** A clip's `path` is an exercise's `videoPath` with its theme filled in. */
export interface Clips {
  /** The sources to try in order: a complete download, then the stream. Never rejects. */
  findSources(path: string): Promise<ClipSource[]>;
  getDownloadState(): DownloadState;
  /** Returns a function that unsubscribes. */
  onDownloadChange(listener: () => void): () => void;
  /** Recounts the files, which the system may purge at any time. Never rejects. */
  refreshDownloadState(): Promise<void>;
  /** Downloads every missing clip. A failure shows in the state. Never rejects. */
  downloadAll(): Promise<void>;
  /** Keeps the complete files, so that `downloadAll` resumes. */
  cancelDownload(): void;
  /** Cancels a running download first. */
  removeDownloads(): Promise<void>;
}

export interface ClipFile {
  uri: string;
  size: number;
}

export interface ClipStorage {
  findFile(path: string): Promise<ClipFile | null>;
  /** Replaces the file for `path`. A failure may leave a partial file. */
  download(url: string, path: string, signal: AbortSignal): Promise<void>;
  removeAll(): Promise<void>;
}
