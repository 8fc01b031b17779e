export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A JPEG with a long edge of at most `PHOTO_MAX_EDGE_PX`. */
  bytes: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
  /** The EXIF capture time as ISO 8601, without an offset if the file has none. */
  takenAt: string | null;
}

/** A pick of which only some files are readable rejects with an `IncompletePickError`. */
export interface PhotoPicker {
  /** Empty if the user cancels. Rejects with a `UserFacingError` for a file that is no image. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<PickedPhoto[] | 'denied'>;
  /** The photos of a pick during which Android destroyed the activity. Each is returned once. */
  getInterruptedPick: () => Promise<PickedPhoto[]>;
}
