import { useQuery } from '../../hooks/use-observable';
import { undoLastEdit } from './actions';
import { observeLastEdit } from './queries';
import { useTripEdit } from './use-trip-edit';

/** Null when the trip has no edit to undo. */
export function useUndo(tripId: string) {
  const kind = useQuery(observeLastEdit, tripId);
  const [undoEdit, isUndoing] = useTripEdit(undoLastEdit);
  // Hidden while it runs, so that a double tap does not undo two edits.
  if (!kind || isUndoing) return null;
  return { kind, label: `Undo ${kind}`, onPress: () => undoEdit(tripId) };
}
