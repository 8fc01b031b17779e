import { formatCount } from '@boat-logging/core/format/count';
import { UserFacingError } from '../api/errors';
import type { PickedPhoto } from './photo-picker';

/** Some files of a pick were unreadable. `photos` holds the others. */
export class IncompletePickError extends UserFacingError {
  readonly photos: PickedPhoto[];

  constructor(photos: PickedPhoto[], errors: unknown[]) {
    super(`${formatCount(errors.length, 'photo')} could not be read. The rest were added.`, {
      cause: errors[0],
    });
    this.photos = photos;
  }
}
