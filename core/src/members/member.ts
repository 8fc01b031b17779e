/** A present or former member of a boat. Only the server writes it. The boat names the owner. */
export interface Member {
  id: string;
  boatId: string;
  userId: string;
  /** Empty if the user has set no name. */
  displayName: string;
  joinedAt: number;
  /** A former member is kept, because the ledger and past trips refer to them. */
  leftAt: number | null;
}

/** An invitation that awaits its answer, as the boat's members see it. Only the server writes it. */
export interface Invitation {
  id: string;
  boatId: string;
  email: string;
  createdAt: number;
}
