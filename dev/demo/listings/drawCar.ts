import { drawBackdrop, drawRect, drawRepeated, drawTree, wrapSvg } from './drawScene';

/** Side views that face right. `roof` runs from the rear bumper to the front one. */
const CAR_BODIES = {
  sedan: {
    roof: 'V322Q96 300 122 297L188 290Q240 234 312 230H384Q424 232 486 288L576 302Q624 312 626 346',
    windows: 'M222 292Q262 245 314 243H380Q410 245 460 292Z',
  },
  hatchback: {
    roof: 'L116 312Q138 240 196 228Q290 216 376 224Q418 230 482 286L566 302Q612 314 616 348',
    windows: 'M166 288Q180 248 212 241Q296 231 372 237Q404 243 456 290Z',
  },
  suv: {
    roof: 'V290L124 220Q132 202 158 202H384Q410 202 428 220L480 272L590 286Q624 292 626 330',
    windows: 'M136 274L154 224Q158 216 170 216H382Q400 216 412 228L456 274Z',
  },
  pickup: {
    roof: 'V278H276V218Q276 200 296 200H412Q432 200 444 216L486 270L602 278Q626 282 626 312',
    windows: 'M294 272V222Q294 214 304 214H408Q422 214 430 226L464 272Z',
  },
  van: {
    roof: 'V196Q96 170 124 170H428Q456 170 474 194L536 274L598 294Q626 304 626 340',
    windows: 'M372 274V200H440Q452 200 460 212L510 274Z',
  },
};

export type CarBody = keyof typeof CAR_BODIES;

export function isCarBody(name: string): name is CarBody {
  return name in CAR_BODIES;
}

function drawWheel(x: number): string {
  const spokes = drawRepeated(
    5,
    (index) => `<path d="M-7 -23H7L0 -8Z" fill="#454E55" transform="rotate(${index * 72})"/>`,
  );
  return `<g transform="translate(${x} 378)">
    <path d="M-54 6A54 54 0 1 1 54 6Z" fill="#14191C"/>
    <circle r="45" fill="#262D31"/><circle r="29" fill="#D3DADF"/>${spokes}
    <circle r="5" fill="#6B767D"/>
  </g>`;
}

export function drawCar(body: CarBody, color: string, variant: number): string {
  const { roof, windows } = CAR_BODIES[body];
  const outline = `M112 384Q96 384 96 366${roof}V368Q624 384 604 384Z`;
  const mirroring = variant % 3 === 1 ? 'translate(720 0) scale(-1 1)' : '';
  return wrapSvg(`
    <g transform="translate(0 -50)">
      ${drawBackdrop(variant)}${drawTree(50, 0.95)}${drawTree(676, 0.8)}
    </g>
    ${drawRect(0, 352, 720, 22, '#86B97F')}${drawRect(0, 372, 720, 16, '#D9DCDA')}
    ${drawRect(0, 388, 720, 152, '#69737A')}
    ${drawRepeated(5, (index) => drawRect(index * 170 - 20, 474, 96, 7, '#EDE7D2', 3))}
    <linearGradient id="shine" x2="0" y2="1">
      <stop stop-color="#FFF" stop-opacity="0.3"/>
      <stop offset="0.6" stop-color="#FFF" stop-opacity="0"/>
      <stop offset="0.6" stop-opacity="0.05"/><stop offset="1" stop-opacity="0.3"/>
    </linearGradient>
    <clipPath id="body"><path d="${outline}"/></clipPath>
    <clipPath id="glass"><path d="${windows}"/></clipPath>
    <g transform="${mirroring}">
      <ellipse cx="360" cy="422" rx="290" ry="14" opacity="0.3"/>
      <path d="${outline}" fill="${color}"/><path d="${outline}" fill="url(#shine)"/>
      <g clip-path="url(#glass)">
        ${drawRect(100, 180, 440, 120, '#2B4150')}
        <path d="M250 300L310 180H350L290 300ZM390 300L450 180H466L406 300Z" fill="#FFF" opacity="0.16"/>
        ${drawRect(334, 180, 11, 120, '#14191C')}${drawRect(216, 180, 9, 120, '#14191C')}
      </g>
      <g clip-path="url(#body)">
        <path d="M340 292V368M456 294Q462 330 446 368" fill="none" stroke="#000" stroke-opacity="0.25" stroke-width="2"/>
        ${drawRect(354, 305, 26, 6, '#0005', 3)}${drawRect(90, 370, 540, 16, '#20272B')}
        ${drawRect(88, 312, 44, 16, '#D8343A', 6)}${drawRect(578, 318, 54, 15, '#FFF6D6', 7)}
      </g>
      ${drawRect(446, 274, 26, 16, '#20272B', 7)}${drawWheel(202)}${drawWheel(518)}
    </g>`);
}
