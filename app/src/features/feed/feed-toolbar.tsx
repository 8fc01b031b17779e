import { isPostEmpty } from '@boat-logging/core/feed/post';
import { router } from 'expo-router';
import { useQuery } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { space, useColors } from '../../ui/theme';
import { observeDraft } from './drafts';

export function FeedToolbar() {
  const colors = useColors();
  const draft = useQuery(observeDraft);
  return (
    <Row
      gap="sm"
      padding="lg"
      style={{ paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.border }}
    >
      <Button
        label={draft && !isPostEmpty(draft) ? 'Finish your draft' : 'Write a post'}
        icon="pencil-outline"
        onPress={() => router.push('/posts/new')}
        style={{ flex: 1 }}
      />
      <Button
        label="People"
        icon="account-plus-outline"
        variant="secondary"
        onPress={() => router.push('/people')}
      />
    </Row>
  );
}
