// Each maneuver's instruction, without a street and with one.
const INSTRUCTIONS = {
  left: [() => 'Turn left', ({ name }) => `Turn left onto ${name}`],
  right: [() => 'Turn right', ({ name }) => `Turn right onto ${name}`],
  slightLeft: [() => 'Bear left', ({ name }) => `Bear left onto ${name}`],
  slightRight: [() => 'Bear right', ({ name }) => `Bear right onto ${name}`],
  sharpLeft: [() => 'Turn sharp left', ({ name }) => `Turn sharp left onto ${name}`],
  sharpRight: [() => 'Turn sharp right', ({ name }) => `Turn sharp right onto ${name}`],
  straight: [() => 'Go straight on', ({ name }) => `Go straight onto ${name}`],
  uTurn: [() => 'Make a U-turn', ({ name }) => `Make a U-turn onto ${name}`],
  keepLeft: [() => 'Keep left', ({ name }) => `Keep left onto ${name}`],
  keepRight: [() => 'Keep right', ({ name }) => `Keep right onto ${name}`],
  mergeLeft: [() => 'Merge left', ({ name }) => `Merge left onto ${name}`],
  mergeRight: [() => 'Merge right', ({ name }) => `Merge right onto ${name}`],
  exitLeft: [() => 'Exit on the left', ({ name }) => `Exit on the left onto ${name}`],
  exitRight: [() => 'Exit on the right', ({ name }) => `Exit on the right onto ${name}`],
  roundabout: [
    ({ exit }) => `Take exit ${exit} at the roundabout`,
    ({ exit, name }) => `Take exit ${exit} at the roundabout onto ${name}`,
  ],
  enterRoundabout: [() => 'Enter the roundabout'],
  leaveRoundabout: [
    () => 'Leave the roundabout',
    ({ name }) => `Leave the roundabout onto ${name}`,
  ],
  arrive: [() => 'Arrive at your stop'],
};

/** Returns the whole instruction for a turn of a route plan, as "Turn left onto Durazno". */
export function describeTurn(turn) {
  const [withoutStreet, withStreet = withoutStreet] = INSTRUCTIONS[turn.maneuver];
  return turn.name ? withStreet(turn) : withoutStreet(turn);
}

/** Rounds to what GPS can tell and a driver can use: 10 m close to a turn, 50 m further off. */
export function roundTurnDistanceM(distanceM) {
  const stepM = distanceM < 300 ? 10 : 50;
  return Math.max(0, Math.round(distanceM / stepM) * stepM);
}
