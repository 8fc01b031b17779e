import { router } from 'expo-router';
import { HeaderButton } from '../../ui/header-button';

export function TrackMeButton() {
  return (
    <HeaderButton label="Track Me" icon="access-point" onPress={() => router.push('/track-me')} />
  );
}
