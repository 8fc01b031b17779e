import { router } from 'expo-router';

/** A screen opened by a link or a notification has no history, so it goes to `fallbackPath`. */
export function navigateBack(fallbackPath: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}
