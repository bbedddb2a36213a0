import type { AvatarId } from '@arba/domain';
import { fillEllipse, fillPath, strokePath, type Shape } from './drawing';

const INK = '#2b2033';
const CREAM = '#fff7e8';
const TAN = '#d99a52';
const BROWN = '#8a5327';

function fillBackground(color: string): Shape {
  return fillPath(color, 'M0 0h48v48H0Z');
}

export const AVATAR_DRAWINGS: Record<AvatarId, Shape[]> = {
  falcon: [
    fillBackground('#8fd0f0'),
    fillPath('#4b4a68', 'M6 48c2-9 4-14 5-23C12 15 18 9 26 9c7 0 11 5 11 11l-2 10c2 6 4 11 5 18Z'),
    fillPath(CREAM, 'M20 48c-1-9-1-16 1-22 3-3 10-3 15-2l-1 6c2 6 4 11 5 18Z'),
    fillPath('#4b4a68', 'M26 20h6l-3 11c-2-1-3-5-3-11Z'),
    fillPath('#f7b731', 'M34 17c6-1 10 3 8 11-2-3-5-4-9-3Z'),
    fillEllipse('#f7b731', 28, 18, 3.2),
    fillEllipse(INK, 28.4, 18, 2),
    strokePath('#4b4a68', 1.4, 'M25 38v2M31 37v2M28 43v2M34 43v2'),
  ],
  oryx: [
    fillBackground('#e58f65'),
    strokePath(INK, 2, 'M21 19 16 3M27 19l5-16'),
    fillPath(
      CREAM,
      'M18 23C13 23 9 21 7 17c5-1 9 0 12 2h10c3-2 7-3 12-2-2 4-6 6-11 6l2 5-3 14c-2 4-8 4-10 0l-3-14Z',
    ),
    fillPath(INK, 'M24 27l3 10h-6ZM21 19h6l-3 5Z'),
    fillEllipse(INK, 19.3, 28, 1.5),
    fillEllipse(INK, 28.7, 28, 1.5),
    fillEllipse(INK, 24, 41, 2.4, 1.3),
  ],
  camel: [
    fillBackground('#3f9fa8'),
    fillPath(
      TAN,
      'M6 48c4-8 5-16 6-25l-1-12 6 4c4-3 10-3 14 0l8 2c5 2 5 10-1 12l-12 2c-2 5-2 11 0 17Z',
    ),
    fillPath('#f0c48a', 'M33 15.5 39 17c5 2 5 10-1 12l-6 1c-2-5-2-10 1-14.5Z'),
    fillEllipse(INK, 24, 19.5, 1.7),
    strokePath(BROWN, 1.3, 'M33 26c3 1 6 0 8-1M38 20l1 1'),
    strokePath('#d6403a', 3, 'M11 36c4 3 9 4 13 4'),
  ],
  gazelle: [
    fillBackground('#9bcf8f'),
    strokePath(INK, 2, 'M21 18c-1-5-7-7-3-14M27 18c1-5 7-7 3-14'),
    fillPath(
      TAN,
      'M17 24C11 24 7 20 6 15c6 0 10 2 12 4 3-3 9-3 12 0 2-2 6-4 12-4-1 5-5 9-11 9l1 5-4 12c-2 3-6 3-8 0l-4-12Z',
    ),
    strokePath(CREAM, 1.8, 'M20.5 23c1 5 1 10 .5 16M27.5 23c-1 5-1 10-.5 16'),
    fillEllipse(INK, 18.6, 28, 1.6, 2),
    fillEllipse(INK, 29.4, 28, 1.6, 2),
    fillEllipse(INK, 24, 40, 2.3, 1.6),
  ],
  fox: [
    fillBackground('#6e63c4'),
    fillPath(
      '#f58b3c',
      'M7 5c7 2 11 7 13 12h8c2-5 6-10 13-12 2 8 1 14-3 19l3 6-17 13L7 30l3-6C6 19 5 13 7 5Z',
    ),
    fillPath(
      CREAM,
      'M10 10c3 2 6 5 7 9l-5 2c-2-3-3-7-2-11ZM38 10c-3 2-6 5-7 9l5 2c2-3 3-7 2-11ZM7 30c8-1 14 3 17 10 3-7 9-11 17-10L24 43Z',
    ),
    fillEllipse(INK, 17.5, 28, 1.7),
    fillEllipse(INK, 30.5, 28, 1.7),
    fillEllipse(INK, 24, 40, 2.5, 2),
  ],
  turtle: [
    fillBackground('#2c6fb3'),
    fillPath(
      '#9ee0a8',
      'M19 16C12 13 6 17 4 25l13-3ZM29 16c7-3 13 1 15 9l-13-3ZM18 33l-6 9 10-4ZM30 33l6 9-10-4Z',
    ),
    fillEllipse('#9ee0a8', 24, 10, 4.2, 5.5),
    fillEllipse('#2f8f5b', 24, 27, 10.5, 13),
    strokePath(
      '#c9f2cf',
      1.2,
      'M24 21l4 3v6l-4 3-4-3v-6ZM24 21v-6M24 33v6M28 24l5-3M20 24l-5-3M28 30l5 3M20 30l-5 3',
    ),
  ],
  palm: [
    fillBackground('#ffd27a'),
    strokePath(BROWN, 3.5, 'M22 45c0-10 1-18 3-26'),
    fillPath(
      '#1f8a56',
      'M25 19C19 9 11 9 6 15c7-1 13 1 19 4ZM25 19C31 9 39 10 43 16c-6-1-12 0-18 3ZM25 18C15 16 9 22 9 30c4-6 9-9 16-10ZM25 18c10-1 15 5 14 13-3-6-8-10-14-11ZM24 19C20 12 22 6 28 4c1 5 0 10-2 15Z',
    ),
    fillPath(TAN, 'M0 44c14-6 32-6 48-1v5H0Z'),
  ],
  dhow: [
    fillBackground('#f2789a'),
    fillPath(CREAM, 'M36 5C24 11 14 20 8 29h27c-2-8-2-16 1-24Z'),
    strokePath(INK, 1.5, 'M25 12v22'),
    fillPath('#5d3418', 'M4 30l8 3h24l7-2-5 10H13Z'),
    fillPath('#245a9c', 'M0 40c4-3 8-3 12 0 4-3 8-3 12 0 4-3 8-3 12 0 4-3 8-3 12 0v8H0Z'),
  ],
  sun: [
    fillBackground('#8d3f8f'),
    strokePath('#ffc93c', 2.2, 'M24 6v4M11 11l3 3M37 11l-3 3M5 24h4M39 24h4'),
    fillEllipse('#ffc93c', 24, 25, 11),
    fillPath('#f08a4b', 'M0 36c10-8 20-5 29-1 7-4 13-4 19-2v15H0Z'),
    fillPath('#c95b34', 'M0 45c16-9 32-8 48-2v5H0Z'),
  ],
  pearl: [
    fillBackground('#1f7f86'),
    fillPath(
      '#f4b8c8',
      'M20 33 6 21c-1-5 2-8 6-7 0-5 5-7 8-5 2-3 6-3 8 0 3-2 8 0 8 5 4-1 7 2 6 7L28 33Z',
    ),
    strokePath('#d9879f', 1.2, 'M12 14l9 15M20 9l3 19M28 9l-3 19M36 14l-9 15'),
    fillPath('#d9879f', 'M6 32h36c-2 7-9 10-18 10S8 39 6 32Z'),
    fillEllipse('#ffffff', 24, 29, 6.5),
  ],
  racket: [
    fillBackground('#f5a04a'),
    strokePath(INK, 4.5, 'M24 34v9'),
    fillPath('#27408b', 'M24 4c8 0 13 5 13 12 0 8-6 12-10 19h-6c-4-7-10-11-10-19 0-7 5-12 13-12Z'),
    fillPath('#f5a04a', 'M20 27h8l-4 5Z'),
    strokePath(CREAM, 2, 'M21 11h.1M27 11h.1M18 16h.1M24 16h.1M30 16h.1M21 21h.1M27 21h.1'),
  ],
  ball: [
    fillBackground('#1c8c68'),
    fillEllipse('#dcee3f', 24, 24, 16),
    strokePath('#ffffff', 2.2, 'M13.5 13c8 5 8 17 0 22M34.5 13c-8 5-8 17 0 22'),
  ],
};
