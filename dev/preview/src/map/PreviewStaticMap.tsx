import type { ReactNode } from 'react';

import type { StaticMapProps } from '@/device';

import { MapAttribution } from './MapAttribution';
import { MapImage } from './MapImage';

export function PreviewStaticMap({ camera }: StaticMapProps): ReactNode {
  return (
    <>
      <MapImage camera={camera} />
      <MapAttribution />
    </>
  );
}
