import { createRange } from '@arba/domain';
import sharp from 'sharp';
import { PALETTES } from '@/theme/palettes';

/** A plan of six numbered courts and the entrance, as a PNG. */
export function renderCourtMap(): Promise<Uint8Array> {
  const { page, court, accent } = PALETTES[4];
  const courts = createRange(0, 5).map((index) => {
    const x = 40 + (index % 3) * 280;
    const y = 40 + Math.floor(index / 3) * 170;
    return `<rect x="${x}" y="${y}" width="260" height="130" rx="10" fill="${court.surface}" stroke="${court.line}" stroke-width="3"/>
      <text x="${x + 130}" y="${y + 84}" font-size="52" fill="${court.text}">${index + 1}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="470" font-family="sans-serif" text-anchor="middle">
    <rect width="900" height="470" fill="${page}"/>${courts.join('')}
    <path d="M450 366l22 34h-44z" fill="${accent}"/>
    <text x="450" y="440" font-size="30" fill="${accent}">Entrance</text>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
