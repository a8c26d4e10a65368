import { drawBackdrop, drawRect, drawRepeated, wrapSvg } from './drawScene';

const PALETTES = [
  { wall: '#F1EAE0', fabric: '#3F7F77', accent: '#E9B44C' },
  { wall: '#DFE8E4', fabric: '#C57B52', accent: '#F6F1E7' },
  { wall: '#E5E7F0', fabric: '#55658F', accent: '#EE9B84' },
] as const;

function drawSofa(fabric: string, accent: string): string {
  return `${drawRect(352, 296, 280, 90, fabric, 20)}${drawRect(376, 312, 54, 48, accent, 10)}
    ${drawRect(332, 352, 320, 70, fabric, 18)}${drawRect(364, 356, 126, 32, '#FFF3', 10)}
    ${drawRect(494, 356, 126, 32, '#FFF3', 10)}
    ${drawRect(356, 422, 10, 18, '#5B4030')}${drawRect(618, 422, 10, 18, '#5B4030')}`;
}

function drawBed(fabric: string, accent: string): string {
  return `${drawRect(364, 276, 256, 110, '#8A6446', 14)}${drawRect(384, 314, 100, 44, '#FFF', 14)}
    ${drawRect(500, 314, 100, 44, '#FFF', 14)}${drawRect(344, 348, 296, 100, fabric, 18)}
    ${drawRect(344, 348, 296, 26, '#FBFAF7', 12)}${drawRect(344, 404, 296, 22, accent)}`;
}

export function drawRoom(room: 'livingRoom' | 'bedroom', variant: number): string {
  const { wall, fabric, accent } = PALETTES[variant % PALETTES.length] ?? PALETTES[0];
  const leaves = drawRepeated(
    5,
    (
      index,
    ) => `<ellipse cx="84" cy="346" rx="11" ry="46" fill="${index % 2 ? '#62A873' : '#3F8456'}"
      transform="rotate(${index * 22 - 44} 84 400)"/>`,
  );
  return wrapSvg(`${drawRect(0, 0, 720, 400, wall)}${drawRect(0, 400, 720, 140, '#C9A078')}
    ${drawRepeated(5, (index) => drawRect(0, 420 + index * 26, 720, 2, '#0001'))}
    ${drawRect(0, 388, 720, 13, '#FFF')}${drawRect(72, 102, 226, 226, '#FFF', 4)}
    <svg x="80" y="110" width="210" height="210" viewBox="150 0 410 410">${drawBackdrop(variant)}</svg>
    ${drawRect(182, 110, 6, 210, '#FFF')}${drawRect(80, 180, 210, 6, '#FFF')}
    ${drawRect(426, 140, 132, 104, '#5B4030', 3)}${drawRect(432, 146, 120, 92, '#FBFAF7')}
    <circle cx="520" cy="174" r="14" fill="#E9B44C"/>
    <path d="M440 230L478 176L504 210L518 198L544 230Z" fill="${fabric}"/>
    <ellipse cx="480" cy="462" rx="220" ry="36" fill="#F3EDE2"/>
    ${leaves}${drawRect(60, 392, 48, 50, '#FBFAF7', 10)}
    ${room === 'bedroom' ? drawBed(fabric, accent) : drawSofa(fabric, accent)}`);
}
