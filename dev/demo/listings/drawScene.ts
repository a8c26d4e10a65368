/** Every drawing is 720 by 540, and cards crop it to the middle 480. */
export const GROUND_Y = 410;

const SKIES = [
  { top: '#8EC5EE', bottom: '#E6F3FB', skyline: '#B9D3E6' },
  { top: '#F5B98F', bottom: '#FDF0DC', skyline: '#E8C5AE' },
  { top: '#9FD8D2', bottom: '#F1FAF2', skyline: '#B7D9D3' },
  { top: '#B4B5EA', bottom: '#FBE6E4', skyline: '#CFC3DF' },
] as const;

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

export function drawTree(x: number, scale: number): string {
  return `<g transform="translate(${x} ${GROUND_Y + 6}) scale(${scale})">
    ${drawRect(-6, -90, 12, 90, '#7A5A44', 4)}
    <circle cx="-30" cy="-108" r="40" fill="#4E9463"/>
    <circle cx="30" cy="-112" r="42" fill="#3F8456"/>
    <circle cy="-150" r="48" fill="#62A873"/>
  </g>`;
}

/** The sky, clouds and skyline. `variant` selects the time of day and shifts the buildings. */
export function drawBackdrop(variant: number): string {
  const sky = SKIES[variant % SKIES.length] ?? SKIES[0];
  const clouds = drawRepeated(3, (index) => {
    const x = ((index * 260 + variant * 90) % 780) - 50;
    const y = 85 + ((index * 37 + variant * 13) % 60);
    return drawRect(x, y, 130, 26, '#FFF', 13) + drawRect(x + 28, y - 18, 64, 36, '#FFF', 18);
  });
  const skyline = drawRepeated(14, (index) => {
    const height = 110 + ((index * 53 + variant * 31) % 130);
    return drawRect(index * 54 - 10, GROUND_Y - height, 50, height, sky.skyline);
  });
  return `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${sky.top}"/><stop offset="1" stop-color="${sky.bottom}"/>
    </linearGradient>
    ${drawRect(0, 0, 720, GROUND_Y, 'url(#sky)')}<g opacity="0.7">${clouds}</g>${skyline}`;
}

export function wrapSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="810" viewBox="0 0 720 540">${content}</svg>`;
}
