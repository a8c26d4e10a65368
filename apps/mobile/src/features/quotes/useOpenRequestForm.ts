import { router } from 'expo-router';

import { useWriteGuard } from '@/auth';
import { hrefs } from '@/lib';

export function useOpenRequestForm(): () => void {
  const guardWrite = useWriteGuard();
  return () => guardWrite(() => router.push(hrefs.newQuoteRequest()));
}
