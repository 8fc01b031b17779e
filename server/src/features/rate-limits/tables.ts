interface RateLimitCounterRow {
  keyHash: Buffer;
  attemptCount: number;
  expiresAt: number;
}

export interface RateLimitTables {
  rateLimitCounters: RateLimitCounterRow;
}
