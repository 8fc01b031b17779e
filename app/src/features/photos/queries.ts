import { Q } from '@nozbe/watermelondb';
import {
  catchError,
  combineLatest,
  defer,
  distinctUntilChanged,
  map,
  retry,
  startWith,
  throwError,
  type Observable,
} from 'rxjs';
import type { Account } from '../../runtime/account';
import { observeRetryTime } from '../../sync/backoff';
import type { PhotoKey } from './photo-files';

/** Emits null if the photo cannot be downloaded yet, and keeps trying while subscribed. */
export function observePhotoUri(
  { services, photoDownloads }: Account,
  key: PhotoKey,
): Observable<string | null> {
  return defer(() => photoDownloads.getPhotoUri(key)).pipe(
    catchError((error: unknown) => throwError(() => error).pipe(startWith(null))),
    retry({ delay: (_error, failureCount) => observeRetryTime(services, failureCount) }),
    distinctUntilChanged(),
  );
}

export function observeThumbnailUri(account: Account, photoId: string): Observable<string | null> {
  return observePhotoUri(account, { photoId, size: 'thumbnail' });
}

/** Emits the thumbnail until the full photo is available. */
export function observeLargestUri(account: Account, photoId: string): Observable<string | null> {
  return combineLatest([
    observePhotoUri(account, { photoId, size: 'full' }).pipe(startWith(null)),
    observeThumbnailUri(account, photoId).pipe(startWith(null)),
  ]).pipe(
    map(([fullUri, thumbnailUri]) => fullUri ?? thumbnailUri),
    distinctUntilChanged(),
  );
}

/** The unsent photos. `error` is the server's message if it has refused one. */
export function observePhotoUploads({
  store,
}: Account): Observable<{ photoId: string; error: string | null }[]> {
  return store.observeTables(['photo_upload'], async () => {
    const rows = await store.getRows('photo_upload', Q.where('status', Q.notEq('unverified')));
    return rows.map(({ id, error }) => ({ photoId: id, error }));
  });
}
