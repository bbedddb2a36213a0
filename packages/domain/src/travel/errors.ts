import type { ErrorMap } from '../api/definitions';

export const travelErrors = {
  map_point_invalid: { status: 400, message: 'The text is neither coordinates nor a maps link.' },
  map_point_out_of_range: {
    status: 400,
    message: 'The latitude is outside ±90 or the longitude is outside ±180.',
  },
  map_link_short: { status: 400, message: 'A short maps link holds no coordinates.' },
  map_link_without_point: { status: 400, message: 'The link holds no coordinates.' },
} satisfies ErrorMap;
