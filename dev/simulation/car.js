import {
  createRuler,
  getDistanceM,
  getPathLengthM,
  KMH_PER_MPS,
  toCoordinate,
  toPosition,
} from '@flagfall/rules/geo.js';
import { listDetours } from '../streets/detours.js';
import { streetRouter } from '../streets/streetRouter.js';

// The meter discards hops above 198 km/h.
const CAR_SPEEDS_KMH = { paused: 0, normal: 50, fast: 130 };

/** Continues `firstCoordinates` to `destination`, in a straight line if no street leads there. */
function planDrive(firstCoordinates, destination, heading) {
  const start = toPosition(firstCoordinates.at(-1));
  const road = streetRouter.findRoute(start, destination, { heading })?.coordinates ?? [];
  return { coordinates: [...firstCoordinates, ...road, toCoordinate(destination)], travelledM: 0 };
}

/** A car that drives itself along the streets, in real time. */
export function createCar(startPosition) {
  let position = startPosition;
  let heading = 0;
  let pace = 'normal';
  let drive = null;
  let updatedAtMs = Date.now();

  function updatePosition() {
    const elapsedS = (Date.now() - updatedAtMs) / 1000;
    updatedAtMs = Date.now();
    if (!drive) return;
    const ruler = createRuler(position.lat);
    drive.travelledM += (CAR_SPEEDS_KMH[pace] / KMH_PER_MPS) * elapsedS;
    const coordinate = ruler.along(drive.coordinates, drive.travelledM);
    if (getDistanceM(position, toPosition(coordinate)) > 0.5) {
      heading = (ruler.bearing(toCoordinate(position), coordinate) + 360) % 360;
    }
    position = toPosition(coordinate);
    if (drive.travelledM >= getPathLengthM(drive.coordinates)) drive = null;
  }

  return {
    getPace: () => pace,

    getFix() {
      updatePosition();
      return { ...position, heading, speedKmh: drive ? CAR_SPEEDS_KMH[pace] : 0, accuracyM: 5 };
    },

    setPace(newPace) {
      updatePosition();
      pace = newPace;
    },

    /** Drives to `destination`, or parks where it is if that is null. */
    driveTo(destination) {
      updatePosition();
      drive = destination && planDrive([toCoordinate(position)], destination);
    },

    /** Leaves the route at the next junction that allows it, and then drives on to the destination. */
    takeWrongTurn() {
      updatePosition();
      if (!drive) return;
      const { coordinates, travelledM } = drive;
      const ahead = createRuler(position.lat).lineSliceAlong(travelledM, Infinity, coordinates);
      const [detour] = listDetours(ahead);
      if (detour) drive = planDrive(detour.coordinates, toPosition(ahead.at(-1)), detour.heading);
    },

    setPosition({ lat, lng }) {
      drive = null;
      position = { lat, lng };
    },
  };
}
