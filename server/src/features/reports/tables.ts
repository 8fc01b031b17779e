/** A trip that is waiting for its nightly mail, or is in the one that `mailId` names. */
export interface TripMailRow {
  tripId: string;
  userId: string;
  /** The local date of departure, as "2026-10-25". */
  date: string;
  /** The lower bound of `dueAt` in any time zone. */
  notBefore: number;
  dueAt: number;
  mailId: string | null;
}

export interface ReportTables {
  tripMails: TripMailRow;
}
