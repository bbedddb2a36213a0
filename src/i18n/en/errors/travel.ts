export const travelErrors = {
  map_point_invalid: 'Paste a maps link, or type coordinates like 25.1412, 55.2263.',
  map_point_out_of_range: 'That point is off the map. Latitude goes up to 90, longitude to 180.',
  map_link_short:
    'A short link has no coordinates. Open it, press and hold the spot, and copy the numbers.',
  map_link_without_point:
    'That link has no coordinates. Open it, press and hold the spot, and copy the numbers.',
};
