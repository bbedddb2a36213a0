import sharp from 'sharp';

function createRectangle(width: number, height: number, background: string) {
  return { create: { width, height, background, channels: 3 as const } };
}

/** A PNG plan of three courts. */
export function createCourtMapImage() {
  const court = createRectangle(220, 460, 'steelblue');
  return sharp(createRectangle(900, 600, 'tan'))
    .composite([60, 340, 620].map((left) => ({ input: court, left, top: 70 })))
    .png()
    .toBuffer();
}
