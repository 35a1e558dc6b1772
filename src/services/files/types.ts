export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

export const FILE_TYPES = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  json: { mimeType: "application/json", UTI: "public.json" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
} as const;

export interface OutgoingFile {
  name: string;
  type: keyof typeof FILE_TYPES;
  /** The content in parts, which are never joined in memory. */
  chunks: readonly Uint8Array[];
}

export interface Files {
  /** Opens the system's picker. Null if the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Opens the share sheet, which doesn't tell whether the file was kept. */
  share(file: OutgoingFile): Promise<void>;
}
