import sharp from 'sharp';
import { DRAWING_SIZE, toPathProps } from '@/theme/drawing';
import { LOGO_SHAPES } from '@/theme/logo';
import { DEFAULT_LOOK, PALETTES } from '@/theme/palettes';

interface ImageAsset {
  path: string;
  width: number;
  height?: number;
  /** The logo's side as a fraction of the image's height. */
  logoScale: number;
  isTransparent?: boolean;
}

const IMAGE_ASSETS: ImageAsset[] = [
  { path: 'assets/icon.png', width: 1024, logoScale: 0.82 },
  // Android masks an adaptive icon to a circle of 61% of its side.
  { path: 'assets/adaptive-icon.png', width: 1024, logoScale: 0.56, isTransparent: true },
  { path: 'assets/splash.png', width: 512, logoScale: 1, isTransparent: true },
  { path: 'assets/favicon.png', width: 48, logoScale: 1, isTransparent: true },
  { path: 'public/icon-192.png', width: 192, logoScale: 0.74 },
  { path: 'public/icon-512.png', width: 512, logoScale: 0.74 },
  { path: 'public/link-preview.png', width: 1200, height: 630, logoScale: 0.9 },
];

function renderSvg({ width, height = width, logoScale, isTransparent }: ImageAsset): string {
  const { glow, page } = PALETTES[DEFAULT_LOOK];
  const logoSize = height * logoScale;
  const paths = LOGO_SHAPES.map(toPathProps).map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${glow}"/><stop offset="1" stop-color="${page}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="${isTransparent ? 'none' : 'url(#sky)'}"/>
    <svg x="${(width - logoSize) / 2}" y="${(height - logoSize) / 2}" width="${logoSize}" height="${logoSize}"
      viewBox="0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}" stroke-linecap="round">${paths.join('')}</svg>
  </svg>`;
}

for (const asset of IMAGE_ASSETS) {
  const image = sharp(Buffer.from(renderSvg(asset)));
  // The App Store refuses an icon that has an alpha channel.
  await (asset.isTransparent ? image : image.removeAlpha())
    .png({ compressionLevel: 9 })
    .toFile(asset.path);
}
