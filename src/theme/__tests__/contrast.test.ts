import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';
import { PALETTES } from '../palettes';

extend([accessibilityPlugin]);

function findPairsBelow(minimumRatio, foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds
      .filter((background) => colord(foreground).contrast(background) < minimumRatio)
      .map((background) => `${foreground} on ${background}`),
  );
}

describe.each(Object.values(PALETTES))('the $name look', (palette) => {
  const surfaces = [palette.page, palette.glow, palette.card, palette.inset];
  const tones = Object.values(palette.tones);

  it('has 4.5:1 for every text colour on every surface and tint', () => {
    const textColors = [palette.text, palette.quiet, ...tones.map((tone) => tone.text)];
    const backgrounds = [...surfaces, ...tones.map((tone) => tone.fill)];

    expect(findPairsBelow(4.5, textColors, backgrounds)).toEqual([]);
  });

  it('has 4.5:1 for text on the accent', () => {
    expect(findPairsBelow(4.5, [palette.onAccent], [palette.accent])).toEqual([]);
  });

  it('has 4.5:1 for text on the court', () => {
    expect(findPairsBelow(4.5, [palette.court.text], [palette.court.surface])).toEqual([]);
  });

  it('has 3:1 for the outlines of controls', () => {
    expect(findPairsBelow(3, [palette.outline, palette.accent], surfaces)).toEqual([]);
  });
});
