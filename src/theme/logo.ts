import { fillEllipse, fillPath, strokePath, type Shape } from './drawing';

const COURT_OUTLINE = 'M7 10h34a4 4 0 0 1 4 4v20a4 4 0 0 1-4 4H7a4 4 0 0 1-4-4V14a4 4 0 0 1 4-4Z';
const LINE = '#e6fff6';

/** A court with four players on it: the app's icon and its mark on the sign-in screen. */
export const LOGO_SHAPES: Shape[] = [
  fillPath('#1d9e75', COURT_OUTLINE),
  strokePath('#7fdcbc', 0.7, 'M9 10v28M39 10v28M9 24h30'),
  strokePath(LINE, 1.4, COURT_OUTLINE),
  strokePath(LINE, 1.6, 'M24 8v32'),
  fillEllipse(LINE, 16.4, 17.2, 3.7),
  fillEllipse(LINE, 16.4, 30.8, 3.7),
  fillEllipse(LINE, 31.6, 17.2, 3.7),
  fillEllipse('#e2f04b', 31.6, 30.8, 3.7),
];
