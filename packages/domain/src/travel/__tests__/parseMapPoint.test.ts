import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import typedValues from '../../../../../test/fixtures/cases/typed-values.json';
import { formatMapPoint, mapPointTextSchema, parseMapPoint } from '../..';

const POINT = { lat: 25.1412, lng: 55.2263 };

describe('parseMapPoint', () => {
  it.each(typedValues.mapPoints)('reads the case %s', (text, expected) => {
    const result = parseMapPoint(text as string);
    expect(result.ok ? result.value : null).toEqual(expected);
  });

  it.each([
    '25.1412,55.2263',
    '25.1412 55.2263',
    '(25.1412000, 55.2263000)',
    '\u200f25.1412,\u00a055.2263\n',
    '25,1412, 55,2263',
    '٢٥٫١٤١٢، ٥٥٫٢٢٦٣',
    '25.1412° N, 55.2263° E',
    '55.2263E 25.1412N',
    'N25.1412 E55.2263',
    'Lat: 25.1412, Long: 55.2263',
    `25°08'28.32"N 55°13'34.68"E`,
    '25° 8′ 28.32″ N, 55° 13′ 34.68″ E',
    "25°8.472'N 55°13.578'E",
  ])('reads the coordinates %s', (text) => {
    expect(parseMapPoint(text)).toEqual({ ok: true, value: POINT });
  });

  it.each([
    'https://www.google.com/maps/place/Padel/@25.2,55.3,14z/data=!4m6!3m5!8m2!3d25.1412!4d55.2263!16s%2Fg',
    'https://www.google.com/maps/place/P/@25.2,55.3,14z/data=!8m2!3d25.9!4d55.9!3m5!8m2!3d25.1412!4d55.2263',
    'https://www.google.com/maps/search/?api=1&query=25.1412%2C55.2263',
    'https://www.google.com/maps/search/25.1412,+55.2263?entry=tts',
    'https://www.google.com/maps/dir/?api=1&origin=25.0,55.0&destination=25.1412,55.2263',
    'https://www.google.com/maps/dir/25.0,55.0/25.1412,55.2263/@25.07,55.11,12z',
    'https://www.google.com/maps/dir/25.0,55.0/Padel/@25.07,55.11,12z/data=!2m2!1d55.2263!2d25.1412',
    'maps.google.com/?q=25.1412,55.2263&hl=%E0%A4%',
    'https://maps.apple.com/?sll=25.0,55.0&ll=25.1412,55.2263&q=Dropped%20Pin',
    'https://maps.apple.com/place?coordinate=25.1412,55.2263&name=Padel',
    'https://waze.com/ul?ll=25.1412%2C55.2263&navigate=yes',
    'https://www.waze.com/live-map/directions?from=ll.25.0%2C55.0&to=ll.25.1412%2C55.2263',
    'https://www.openstreetmap.org/?mlat=25.1412&mlon=55.2263#map=12/25.0/55.0',
    'geo:25.1412,55.2263;u=35',
    'geo:0,0?q=25.1412,55.2263(Gate)',
    'Side gate\nhttps://maps.google.com/?q=25.1412,55.2263 see you there',
  ])('reads the link %s', (text) => {
    expect(parseMapPoint(text)).toEqual({ ok: true, value: POINT });
  });

  it('reads the southern and western hemispheres as negative', () => {
    expect(parseMapPoint(`34°36'S 58°22'30"W`)).toEqual({
      ok: true,
      value: { lat: -34.6, lng: -58.375 },
    });
  });

  it.each([
    ['https://maps.app.goo.gl/AbCdEf', 'map_link_short'],
    ['https://maps.apple/p/AbCdEf', 'map_link_short'],
    ['https://waze.com/ul/hthrr3squy', 'map_link_short'],
    ['https://www.google.com/maps?q=Padel+Park', 'map_link_without_point'],
    ['https://www.google.com/maps/dir/25.0,55.0/Padel/@25.07,55.11,12z', 'map_link_without_point'],
    ['geo:0,0?q=Padel+Park', 'map_link_without_point'],
    ['95.1, 55.2', 'map_point_out_of_range'],
    ['25.1, 185.2', 'map_point_out_of_range'],
    ['25.1412', 'map_point_invalid'],
    ['12 34', 'map_point_invalid'],
    ['Door code 4821#', 'map_point_invalid'],
  ])('refuses %s as %s', (text, error) => {
    expect(parseMapPoint(text)).toEqual({ ok: false, error });
  });

  it('reads back every formatted point', () => {
    const createDegrees = (limit: number) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((micro) => micro / 1e6);
    fc.assert(
      fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
        const point = { lat, lng };
        expect(parseMapPoint(formatMapPoint(point))).toEqual({ ok: true, value: point });
      }),
      { seed: 1 },
    );
  });
});

it('mapPointTextSchema reads blank text as no point', () => {
  expect(mapPointTextSchema.parse('  ')).toBeNull();
});
