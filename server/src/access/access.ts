import type { Mutation, MutationName } from '@boat-logging/core/sync/mutations';
import type { MutationContext } from '../features/sync/mutation-handlers';
import { canCreateOrDeleteBoat, isBoatMember } from './boat-access';
import { canCreateLink, canUpdateLink } from './link-access';
import { canDeleteRecord, canWriteRecord } from './record-access';
import { canUseRecordings, canWriteRecording } from './track-access';

/** A mutation without a rule does not compile. */
type MutationRules = {
  [Name in MutationName]: (
    context: MutationContext,
    mutation: Mutation<Name>,
  ) => boolean | Promise<boolean>;
};

async function canWriteTrack(
  context: MutationContext,
  mutation: Mutation<'trip.create' | 'trip.setTrack'>,
): Promise<boolean> {
  const recordingIds = mutation.fields.ranges.map((range) => range.recordingId);
  return (
    (await canWriteRecord(context, 'trips', mutation)) && canUseRecordings(context, recordingIds)
  );
}

const mutationRules: MutationRules = {
  'user.update': ({ userId }, { scopeId, entityId }) => scopeId === userId && entityId === userId,

  'boat.create': (context, mutation) =>
    mutation.fields.ownerId === context.userId && canCreateOrDeleteBoat(context, mutation),

  'boat.update': ({ transaction, userId }, { scopeId, entityId }) =>
    scopeId === entityId && isBoatMember(transaction, userId, entityId),

  'boat.delete': canCreateOrDeleteBoat,

  'recording.appendChunk': canWriteRecording,

  'recording.delete': canWriteRecording,

  'trip.create': (context, mutation) =>
    mutation.fields.userId === context.userId &&
    mutation.fields.boatId === mutation.scopeId &&
    canWriteTrack(context, mutation),

  'trip.update': (context, target) => canWriteRecord(context, 'trips', target),

  'trip.setTrack': canWriteTrack,

  'trip.move': async (context, mutation) =>
    (await canWriteRecord(context, 'trips', mutation)) &&
    isBoatMember(context.transaction, context.userId, mutation.fields.boatId),

  'trip.delete': (context, target) => canDeleteRecord(context, 'trips', target),

  'logEntry.create': async (context, mutation) =>
    mutation.fields.userId === context.userId &&
    (await canWriteRecord(context, 'logEntries', mutation)) &&
    canUseRecordings(context, [mutation.fields.recordingId]),

  'logEntry.delete': (context, target) => canDeleteRecord(context, 'logEntries', target),

  'shareLink.create': canCreateLink,

  'shareLink.update': canUpdateLink,

  'cost.create': (context, mutation) =>
    mutation.fields.authorId === context.userId &&
    mutation.fields.boatId === mutation.scopeId &&
    canWriteRecord(context, 'costs', mutation),

  'cost.update': (context, target) => canWriteRecord(context, 'costs', target),

  'cost.delete': (context, target) => canDeleteRecord(context, 'costs', target),
};

export async function canMutate<Name extends MutationName>(
  context: MutationContext,
  mutation: Mutation<Name>,
): Promise<boolean> {
  return mutationRules[mutation.name](context, mutation);
}
