import { Q } from '@nozbe/watermelondb';
import { concatMap, type Subscription } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import type { PhotoDownloads } from './photo-downloads';
import { deletePhotoFiles } from './photo-files';

/** Deletes the files of the photos in the deletion queue, until unsubscribed. */
export function startPhotoDeletions(
  context: AccountContext,
  downloads: PhotoDownloads,
): Subscription {
  const { store } = context;

  /** A photo whose upload is still queued keeps its file until that has ended. */
  async function getDueDeletions() {
    const uploads = await store.getRowsBy('photo_upload', 'status', ['queued']);
    return store.getRows('photo_deletion', Q.where('id', Q.notIn(uploads.map(({ id }) => id))));
  }

  async function deletePhotos(rows: { id: string }[]) {
    if (rows.length === 0) return;
    for (const { id } of rows) {
      // A download in flight would write the file again.
      await downloads.waitForDownloads(id);
      await deletePhotoFiles(context, id);
    }
    await store.runTransaction((transaction) => {
      transaction.deleteRows('photo_deletion', rows);
      transaction.deleteRows('photo_upload', rows);
    });
  }

  return store
    .observeTables(['photo_deletion', 'photo_upload'], getDueDeletions)
    .pipe(concatMap((rows) => deletePhotos(rows).catch(logFailure('deletePhotos'))))
    .subscribe();
}
