import sharp from 'sharp';

export function createBlankImage(width = 64, height = 64) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

/** As a phone stores a portrait photo: on its side, with a position. Upright, its top is blue. */
export async function createCameraPhoto() {
  const blueHalf = {
    create: { width: 400, height: 600, channels: 3, background: 'blue' },
  } as const;
  return createBlankImage(800, 600)
    .composite([{ input: blueHalf, left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 8/1 28/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}
