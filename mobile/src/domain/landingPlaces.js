import { getDistanceNauticalMiles } from './position';

/** Returns the names of `places`, nearest first to the one named `originName` if it is listed. */
export function listPlacesByDistance(places, originName) {
  const origin = places.find(({ name }) => name === originName);
  const getDistance = (place) => (origin ? getDistanceNauticalMiles(origin, place) : 0);
  return [...places]
    .sort((first, second) => getDistance(first) - getDistance(second))
    .map(({ name }) => name);
}
