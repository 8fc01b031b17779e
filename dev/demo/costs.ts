import { randomUUID } from 'node:crypto';
import type { CostDetails, Period } from '@boat-logging/core/costs/cost';
import { getEqualWeights, getHourWeights } from '@boat-logging/core/costs/weights';
import { DAY_MS } from '@boat-logging/core/time/durations';
import type { Trip } from '@boat-logging/core/trips/trip';
import { pushMutations } from '../client/push';
import { DEMO_TIME_ZONE, getPastDate, SEASON_DAY_COUNT } from './season';
import type { MemberKey, Syndicate } from './syndicate';

type Split = Pick<CostDetails, 'split' | 'period' | 'weights'>;

interface CostPlan extends Pick<CostDetails, 'amount' | 'category' | 'note'> {
  daysAgo: number;
  payer: MemberKey;
}

const COST_PLANS: CostPlan[] = [
  { daysAgo: 148, payer: 'tom', amount: '612.00', category: 'maintenance', note: 'Antifouling' },
  { daysAgo: 140, payer: 'alex', amount: '940.00', category: 'mooring', note: 'River mooring' },
  { daysAgo: 110, payer: 'maya', amount: '486.50', category: 'other', note: 'Insurance' },
  { daysAgo: 62, payer: 'ines', amount: '328.80', category: 'maintenance', note: 'Engine service' },
  { daysAgo: 11, payer: 'maya', amount: '145.00', category: 'maintenance', note: 'Genoa repair' },
  { daysAgo: 6, payer: 'alex', amount: '38.00', category: 'mooring', note: 'Night in Yarmouth' },
  { daysAgo: 2, payer: 'tom', amount: '96.40', category: 'fuel', note: 'Diesel' },
];

function splitEqually(userIds: string[]): Split {
  return { split: 'equal', period: null, weights: getEqualWeights(userIds) };
}

function splitByHours(trips: Trip[], period: Period): Split {
  const weights = getHourWeights({ trips, boatType: 'sail', period, timeZone: DEMO_TIME_ZONE });
  return { split: 'hours', period, weights };
}

/** Fuel is split by each member's hours on the yacht, and everything else equally. */
export async function seedCosts({ members, boatIds }: Syndicate, trips: Trip[], now: number) {
  const boatId = boatIds.yacht;
  const userIds = Object.values(members).map(({ userId }) => userId);
  const yachtTrips = trips.filter((trip) => trip.boatId === boatId);
  const seasonStartDate = getPastDate(now, SEASON_DAY_COUNT);

  for (const { daysAgo, payer, ...details } of COST_PLANS) {
    const { userId } = members[payer];
    const date = getPastDate(now, daysAgo);
    const fields = {
      ...details,
      ...(details.category === 'fuel'
        ? splitByHours(yachtTrips, { from: seasonStartDate, to: date })
        : splitEqually(userIds)),
      boatId,
      authorId: userId,
      payerId: userId,
      createdAt: now - daysAgo * DAY_MS,
      currency: 'GBP',
      date,
    };
    await pushMutations(members[payer], [
      { name: 'cost.create', scopeId: boatId, entityId: randomUUID(), fields },
    ]);
  }
}
