import { router, type Href } from 'expo-router';

/** A screen opened by a direct link has no history, so it goes to `fallbackPath`. */
export function navigateBack(fallbackPath: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}
