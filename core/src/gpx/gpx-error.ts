/** A file that gives no trip. `message` is written for the user. */
export class GpxError extends Error {
  override name = 'GpxError';
}
