import type { Coordinates } from '@townlane/contract';

import { CHICAGO_DETAIL_EXTENT } from '../../map/chicagoExtent';
import { getWorldSize, projectPoint, type Point } from '../../map/webMercator';

// One unit of the image is about 1.8 m, and its origin is the detail's north-west corner.
const WORLD_SIZE = getWorldSize(15);

export interface Rectangle extends Point {
  width: number;
  height: number;
}

function toImagePoint({ x, y }: Point): Point {
  return {
    x: Math.round((x - CHICAGO_DETAIL_EXTENT.x) * WORLD_SIZE),
    y: Math.round((y - CHICAGO_DETAIL_EXTENT.y) * WORLD_SIZE),
  };
}

export function toImageRectangle(extent: Rectangle): Rectangle {
  return {
    ...toImagePoint(extent),
    width: extent.width * WORLD_SIZE,
    height: extent.height * WORLD_SIZE,
  };
}

export function drawRectangle({ x, y, width, height }: Rectangle): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}"/>`;
}

export function formatLine(line: Coordinates[]): string {
  const points = line.map((coordinates) => toImagePoint(projectPoint(coordinates)));
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    return previous ? `l${point.x - previous.x} ${point.y - previous.y}` : `M${point.x} ${point.y}`;
  });
  return commands.filter((command) => command !== 'l0 0').join('');
}
