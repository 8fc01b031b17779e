import type { Post } from '@boat-logging/core/feed/post';
import { feedRoutes } from '@boat-logging/core/feed/routes';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useNow } from '../../hooks/use-now';
import { useQuery } from '../../hooks/use-observable';
import { useServerQuery } from '../../hooks/use-server-query';
import { LoadingState } from '../../ui/empty-state';
import { QueryState } from '../../ui/query-state';
import { ScrollScreen } from '../../ui/screen';
import { observeDraft } from './drafts';
import { PostForm } from './post-form';
import { PostRow } from './post-row';

function useRoutePost() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useServerQuery(feedRoutes.getPost, { params: { id } });
}

function DraftLoader({ editedPost }: { editedPost?: Post }) {
  // A refetched post must not remount the form.
  const [initialPost] = useState(editedPost);
  const draft = useQuery(observeDraft, initialPost);
  return draft ? <PostForm draft={draft} /> : <LoadingState />;
}

export function PostScreen() {
  const query = useRoutePost();
  const now = useNow(MINUTE_MS);
  return (
    <ScrollScreen title="Post" parentPath="/community">
      <QueryState query={query}>{(post) => <PostRow post={post} now={now} />}</QueryState>
    </ScrollScreen>
  );
}

export function NewPostScreen() {
  return <DraftLoader />;
}

export function EditPostScreen() {
  const query = useRoutePost();
  // A cached post can predate its last edit, which saving the form would undo.
  const [cachedAt] = useState(query.dataUpdatedAt);
  if (query.dataUpdatedAt > cachedAt) return <DraftLoader editedPost={query.data} />;
  return (
    <ScrollScreen title="Edit Post" parentPath="/community">
      <QueryState query={{ ...query, data: undefined }}>{() => null}</QueryState>
    </ScrollScreen>
  );
}
