import { router } from 'expo-router';

import { hrefs } from './hrefs';

/** A screen opened by a deep link may have no history, so Home is the fallback. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(hrefs.home);
}
