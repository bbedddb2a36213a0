const METRES_PER_DEGREE = 111_195;

/** The map point of the venue that `createGroup` adds. */
export const CLUB_POINT = { lat: 25.1412, lng: 55.2263 };

/** A location fix at an offset from `CLUB_POINT`. */
export function createFix({ northM = 0, eastM = 0, accuracyM = 10 }) {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos((CLUB_POINT.lat * Math.PI) / 180);
  return {
    lat: CLUB_POINT.lat + northM / METRES_PER_DEGREE,
    lng: CLUB_POINT.lng + eastM / metresPerDegreeEast,
    accuracyM,
  };
}

/** A point north of `CLUB_POINT`, in the shape that expo-location and browsers use. */
export function createCoordinates(northM: number, accuracyM = 10) {
  const { lat, lng } = createFix({ northM });
  return { latitude: lat, longitude: lng, accuracy: accuracyM };
}
