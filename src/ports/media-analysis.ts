export interface Thumbnail {
  /** An encoded image in any format that the image view decodes. */
  bytes: Uint8Array;
  /** Set for a video whose duration the system can read. */
  durationMs: number | null;
}

export interface Thumbnailer {
  /** Rejects when the file cannot be decoded. */
  createThumbnail(uri: string, kind: 'image' | 'video', maxPixels: number): Promise<Thumbnail>;
}

/** Runs on the device. Each method rejects when the file cannot be decoded. */
export interface TextRecognizer {
  recognizeImageText(uri: string): Promise<string>;
}
