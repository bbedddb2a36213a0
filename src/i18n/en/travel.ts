export const travel = {
  mapPointHint: 'Paste a Google Maps, Apple Maps or Waze link, or type coordinates.',
  mapPointFound: 'Directions will lead to %{point}.',
  directions: 'Directions',
  noMapsApp: 'No maps app opened. Install one and try again.',
  metres: '%{distance} m',
  kilometres: '%{distance} km',
  outsideGeofence:
    "You're %{distance} from %{clubName}. Check in when you arrive, or ask the desk or an admin.",
};
