import type { Post, PostContent } from '@boat-logging/core/feed/post';
import { difference } from 'es-toolkit/array';
import { map, type Observable } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { defineLocalValue } from '../../store/local-value';
import { queuePhotoDeletions } from '../../store/photo-queues';

/** Stored from its first change until the server has accepted it or the user discards it. */
export interface PostDraft extends PostContent {
  /** The post's id. It stays the same across attempts, so a resend creates no second post. */
  id: string;
  isEdit: boolean;
  /** Every photo that was picked for this draft, including those since removed from it. */
  pickedPhotoIds: string[];
}

/** There is one draft for a new post, and one for each post being edited. */
function getDraftValue(editedPostId: string | undefined) {
  return defineLocalValue<PostDraft | null>(`postDraft:${editedPostId ?? 'new'}`, null);
}

function getStoredValue({ id, isEdit }: PostDraft) {
  return getDraftValue(isEdit ? id : undefined);
}

function createDraft({ services }: AccountContext, editedPost?: Post): PostDraft {
  return {
    id: editedPost?.id ?? services.generateUuid(),
    isEdit: editedPost !== undefined,
    body: editedPost?.body ?? '',
    groupId: editedPost?.group?.id ?? null,
    photos: editedPost?.photos ?? [],
    pickedPhotoIds: [],
  };
}

export function observeDraft(context: AccountContext, editedPost?: Post): Observable<PostDraft> {
  return getDraftValue(editedPost?.id)
    .observeValue(context.store)
    .pipe(map((draft) => draft ?? createDraft(context, editedPost)));
}

/** `getChanges` receives the stored draft, which can be newer than `draft`. */
export function updateDraft(
  { store }: AccountContext,
  draft: PostDraft,
  getChanges: (current: PostDraft) => Partial<PostDraft>,
): Promise<PostDraft> {
  const storedValue = getStoredValue(draft);
  return store.runTransaction(async (transaction) => {
    const current = (await storedValue.getValue(transaction)) ?? draft;
    const updated = { ...current, ...getChanges(current) };
    storedValue.setValue(transaction, updated);
    return updated;
  });
}

/** Also deletes the files of the picked photos that are not in `keptPhotoIds`. */
export function deleteDraft(
  { store }: AccountContext,
  draft: PostDraft,
  keptPhotoIds: string[] = [],
): Promise<void> {
  return store.runTransaction((transaction) => {
    getStoredValue(draft).setValue(transaction, null);
    queuePhotoDeletions(transaction, difference(draft.pickedPhotoIds, keptPhotoIds));
  });
}
