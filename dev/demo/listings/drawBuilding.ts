import { drawBackdrop, drawRect, drawRepeated, drawTree, GROUND_Y, wrapSvg } from './drawScene';

const TRIM = '#F6F1E7';
const GLASS = '#4A6C82';
const SHADE = '#0002';
const DOOR_COLORS = ['#0B6B61', '#B8381A', '#2C3E66', '#D9A029'];

function drawWindow(x: number, y: number, width: number, height: number): string {
  return `${drawRect(x - 4, y - 4, width + 8, height + 8, TRIM)}${drawRect(x, y, width, height, GLASS)}
    <path d="M${x} ${y}h${width}l${-width} ${height}Z" fill="#FFF" opacity="0.18"/>
    ${drawRect(x, y + height / 2 - 1, width, 3, TRIM)}
    ${drawRect(x - 6, y + height + 4, width + 12, 4, SHADE)}`;
}

function drawEntrance(x: number, variant: number): string {
  const steps = drawRepeated(3, (index) =>
    drawRect(
      x - 8 - index * 5,
      386 + index * 9,
      58 + index * 10,
      9,
      index % 2 ? '#C4C1B9' : '#DAD7CF',
    ),
  );
  return `${drawRect(x - 5, 305, 52, 81, TRIM, 3)}
    ${drawRect(x, 310, 42, 76, DOOR_COLORS[variant % DOOR_COLORS.length] ?? GLASS, 2)}
    ${drawRect(x + 9, 319, 24, 24, '#FBE7B0', 2)}${drawRect(x - 12, 413, 66, 50, '#E4E1D9')}${steps}`;
}

function drawFlats(color: string, variant: number): string {
  const floorCount = 2 + (variant % 2);
  const top = 370 - floorCount * 92;
  const floors = drawRepeated(floorCount, (floor) => {
    const y = 312 - floor * 92;
    const bay =
      drawWindow(236, y, 24, 56) + drawWindow(280, y, 54, 56) + drawWindow(354, y, 24, 56);
    return (
      bay + (floor > 0 ? drawWindow(432, y, 42, 56) : '') + drawRect(210, y - 22, 300, 5, SHADE)
    );
  });
  return `${drawRect(210, top, 300, GROUND_Y - top, color)}
    ${drawRect(270, top, 74, GROUND_Y - top, '#FFF2')}${drawRect(344, top, 48, GROUND_Y - top, '#0001')}
    ${drawRect(200, top - 14, 320, 18, TRIM, 2)}
    ${drawRepeated(15, (index) => drawRect(215 + index * 20, top + 4, 10, 7, TRIM))}
    ${floors}${drawEntrance(432, variant)}`;
}

function drawHouse(color: string, variant: number): string {
  return `${drawRect(430, 116, 30, 80, '#8E5443')}
    <path d="M205 ${GROUND_Y}V215L360 100L515 215V${GROUND_Y}Z" fill="${color}"/>
    ${drawRepeated(14, (index) => drawRect(205, 220 + index * 14, 310, 1.5, '#0001'))}
    <path d="M186 226L360 96L534 226" fill="none" stroke="#3D4850" stroke-width="16" stroke-linejoin="round"/>
    ${drawWindow(300, 186, 44, 58)}${drawWindow(376, 186, 44, 58)}
    ${drawWindow(244, 312, 50, 56)}${drawWindow(308, 312, 50, 56)}
    <path d="M180 292L205 270H515L540 292Z" fill="#3D4850"/>
    ${[196, 388, 514].map((x) => drawRect(x, 292, 10, 118, TRIM)).join('')}
    ${drawEntrance(434, variant)}`;
}

function drawBungalow(color: string, variant: number): string {
  return `${drawRect(160, 276, 400, 134, color)}${drawRect(160, 280, 400, 12, SHADE)}
    <path d="M132 282L270 168H450L588 282Z" fill="#55504E"/>
    ${drawRect(308, 204, 104, 50, TRIM)}<path d="M294 208L360 172L426 208Z" fill="#3C3837"/>
    ${drawRepeated(3, (index) => drawWindow(318 + index * 30, 216, 24, 28))}
    ${drawRepeated(4, (index) => drawWindow(190 + index * 58, 310, 44, 56))}
    ${drawEntrance(474, variant)}`;
}

function drawTower(color: string, variant: number): string {
  const floors = drawRepeated(7, (floor) => {
    const y = 44 + floor * 44;
    const windows = drawRepeated(6, (column) => {
      const isLit = (floor * 5 + column * 3 + variant) % 7 === 0;
      return drawRect(222 + column * 47, y, 41, 34, isLit ? '#F7DE9E' : GLASS);
    });
    return (
      windows +
      drawRect(198, y + 20, 116, 16, '#FFF7') +
      drawRect(406, y + 20, 116, 16, '#FFF7') +
      drawRect(196, y + 35, 328, 4, TRIM)
    );
  });
  return `${drawRect(210, 0, 300, GROUND_Y, color)}${floors}
    ${drawRepeated(4, (index) => drawRect(280 + index * 41, 364, 37, 46, '#F7DE9E'))}
    ${drawRect(262, 354, 196, 10, '#2A3338', 3)}${drawRect(310, GROUND_Y, 100, 54, '#E4E1D9')}`;
}

function drawShop(color: string): string {
  const awning = drawRepeated(12, (index) =>
    drawRect(168 + index * 32, 270, 32, 40, index % 2 ? TRIM : '#0B6B61', 8),
  );
  return `${drawRect(0, GROUND_Y, 720, 54, '#E4E1D9')}${drawRect(176, 130, 368, 280, color)}
    ${drawRect(166, 118, 388, 18, TRIM, 2)}
    ${drawRepeated(4, (index) => drawWindow(208 + index * 86, 166, 46, 64))}
    ${drawRect(194, 296, 332, 114, '#2A3338')}${drawRect(202, 304, 116, 84, '#F7E8C2')}
    ${drawRect(402, 304, 116, 84, '#F7E8C2')}${drawRect(334, 304, 52, 106, GLASS)}${awning}`;
}

const BUILDINGS = {
  flats: drawFlats,
  house: drawHouse,
  bungalow: drawBungalow,
  tower: drawTower,
  shop: drawShop,
};

type BuildingStyle = keyof typeof BUILDINGS;

export function isBuildingStyle(name: string): name is BuildingStyle {
  return name in BUILDINGS;
}

export function drawBuilding(style: BuildingStyle, color: string, variant: number): string {
  const hedge = drawRepeated(4, (index) =>
    drawRect(190 + index * 30, 390, 40, 30, index % 2 ? '#4E9463' : '#3F8456', 15),
  );
  return wrapSvg(`${drawBackdrop(variant)}
    ${drawRect(0, GROUND_Y, 720, 54, '#86B97F')}${drawRect(0, 462, 720, 30, '#E4E1D9')}
    ${drawRect(0, 492, 720, 48, '#69737A')}
    ${BUILDINGS[style](color, variant)}${style === 'shop' ? '' : hedge}
    ${drawTree(80, 1 + (variant % 3) * 0.15)}${drawTree(646, 1.3 - (variant % 4) * 0.12)}`);
}
