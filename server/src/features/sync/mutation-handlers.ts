import type { Mutation, MutationName } from '@boat-logging/core/sync/mutations';
import type { DatabaseTransaction } from '../../database/connect';
import { userMutationHandlers } from '../accounts/mutations';
import { boatMutationHandlers } from '../boats/mutations';
import { costMutationHandlers } from '../costs/mutations';
import { logEntryMutationHandlers } from '../log-entries/mutations';
import { shareLinkMutationHandlers } from '../sharing/mutations';
import { recordingMutationHandlers } from '../track/mutations';
import { tripMutationHandlers } from '../trips/mutations';

export interface MutationContext {
  /** Holds the lock of the mutation's scope. */
  transaction: DatabaseTransaction;
  userId: string;
  /** The time on the server's `clock`. */
  now: number;
  /** True if nothing was ever written to the mutation's scope. */
  isNewScope: boolean;
  /** True if the server accepted the mutation before a restore. */
  isReplay?: boolean;
  /** How far the clock of the phone that pushed the mutation is behind `now`. */
  clockLagMs?: number;
}

/** A handler runs after validation and the access check. It rejects by throwing a RequestError. */
export type MutationHandlers = {
  [Name in MutationName]: (context: MutationContext, mutation: Mutation<Name>) => Promise<void>;
};

const mutationHandlers: MutationHandlers = {
  ...userMutationHandlers,
  ...boatMutationHandlers,
  ...recordingMutationHandlers,
  ...tripMutationHandlers,
  ...logEntryMutationHandlers,
  ...shareLinkMutationHandlers,
  ...costMutationHandlers,
};

export function applyMutation<Name extends MutationName>(
  context: MutationContext,
  mutation: Mutation<Name>,
): Promise<void> {
  return mutationHandlers[mutation.name](context, mutation);
}
