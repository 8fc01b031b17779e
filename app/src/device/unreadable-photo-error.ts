import { UserFacingError } from '../api/errors';

export class UnreadablePhotoError extends UserFacingError {
  constructor(cause?: unknown) {
    super('That file is not a photo we can read', { cause });
  }
}
