interface RecordingRow {
  id: string;
  userId: string;
  /** A deleted recording keeps its row, so that a re-sent chunk cannot recreate it. */
  isDeleted: boolean;
}

export interface ChunkRow {
  recordingId: string;
  index: number;
  firstPointAt: number;
  lastPointAt: number;
  data: Buffer;
}

export interface TrackTables {
  recordings: RecordingRow;
  chunks: ChunkRow;
}
