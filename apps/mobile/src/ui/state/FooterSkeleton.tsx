import type { ReactNode } from 'react';

import { Footer } from '../layout/Footer';
import { SkeletonBlock } from './Skeleton';

export function FooterSkeleton(): ReactNode {
  return (
    <Footer>
      <SkeletonBlock className="h-[52px] flex-1 rounded-md" />
    </Footer>
  );
}
