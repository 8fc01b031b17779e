import { sumBy } from 'es-toolkit/math';

export interface Usage {
  /** Logged time, stops included. Reports call it "hours". */
  durationMs: number;
  /** Time under way. */
  movingMs: number;
  distanceNm: number;
  engineMs: number;
  /** True if any of `engineMs` is estimated instead of typed. */
  isEngineEstimate: boolean;
}

export interface ReportTotals extends Usage {
  /** An outing that several phones recorded is one trip. */
  tripCount: number;
}

export function sumUsage(parts: readonly Usage[]): Usage {
  return {
    durationMs: sumBy(parts, (part) => part.durationMs),
    movingMs: sumBy(parts, (part) => part.movingMs),
    distanceNm: sumBy(parts, (part) => part.distanceNm),
    engineMs: sumBy(parts, (part) => part.engineMs),
    isEngineEstimate: parts.some((part) => part.isEngineEstimate),
  };
}

export function divideUsage(usage: Usage, divisor: number): Usage {
  return {
    durationMs: usage.durationMs / divisor,
    movingMs: usage.movingMs / divisor,
    distanceNm: usage.distanceNm / divisor,
    engineMs: usage.engineMs / divisor,
    isEngineEstimate: usage.isEngineEstimate,
  };
}
