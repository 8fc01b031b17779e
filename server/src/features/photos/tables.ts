export interface PhotoRow {
  id: string;
  /** Null once the owner's account is deleted. */
  userId: string | null;
  /** A deleted photo keeps its row, so that a late upload cannot restore its files. */
  status: 'pending' | 'stored' | 'deleted';
  referenceCount: number;
  /** The real time from which the photo is purged if `referenceCount` is 0. */
  expiresAt: number;
}

export interface PhotoTables {
  photos: PhotoRow;
}
