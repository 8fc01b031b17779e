import { router } from 'expo-router';
import { HeaderButton } from '../../ui/header-button';
import { IconButton } from '../../ui/icon-button';

export function FeedHeaderActions() {
  return (
    <>
      <IconButton
        label="People"
        icon="account-plus-outline"
        onPress={() => router.push('/people')}
      />
      <HeaderButton label="Post" icon="plus" onPress={() => router.push('/posts/new')} />
    </>
  );
}
