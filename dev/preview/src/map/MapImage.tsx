import type { ReactNode } from 'react';
import { Image } from 'react-native';

import type { StaticMapProps } from '@/device';
import { useTheme } from '@/theme';

import { CHICAGO_EXTENT } from '../../../map/chicagoExtent';
import { getWorldSize, projectPoint } from '../../../map/webMercator';
import chicagoImage from '../../assets/chicago.svg';

const GRID_CELL_SIZE = 48;

/** Chicago's streets over a plain grid, which stands for the rest of the world. */
export function MapImage({ camera }: StaticMapProps): ReactNode {
  const { colors, isDark } = useTheme();
  const worldSize = getWorldSize(camera.zoom);
  const center = projectPoint(camera.center);
  const gridLine = `${colors.card} 2px, transparent 2px`;
  const gridX = (center.x * worldSize) % GRID_CELL_SIZE;
  const gridY = (center.y * worldSize) % GRID_CELL_SIZE;

  return (
    <div
      aria-hidden
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'clip',
        pointerEvents: 'none',
        // Selects the palette inside the image.
        colorScheme: isDark ? 'dark' : 'light',
        backgroundColor: colors.field,
        backgroundImage: `linear-gradient(${gridLine}), linear-gradient(90deg, ${gridLine})`,
        backgroundSize: `${GRID_CELL_SIZE}px ${GRID_CELL_SIZE}px`,
        backgroundPosition: `${-gridX}px ${-gridY}px`,
      }}
    >
      <Image
        source={chicagoImage}
        style={{
          position: 'absolute',
          left: '50%',
          top: '50%',
          marginLeft: (CHICAGO_EXTENT.x - center.x) * worldSize,
          marginTop: (CHICAGO_EXTENT.y - center.y) * worldSize,
          width: CHICAGO_EXTENT.width * worldSize,
          height: CHICAGO_EXTENT.height * worldSize,
        }}
      />
    </div>
  );
}
