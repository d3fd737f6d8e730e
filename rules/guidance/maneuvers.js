const TURNS_BY_MODIFIER = {
  uturn: 'uTurn',
  'sharp left': 'sharpLeft',
  left: 'left',
  'slight left': 'slightLeft',
  straight: 'straight',
  'slight right': 'slightRight',
  right: 'right',
  'sharp right': 'sharpRight',
};

const SIDED_MANEUVERS_BY_TYPE = {
  fork: { left: 'keepLeft', right: 'keepRight' },
  merge: { left: 'mergeLeft', right: 'mergeRight' },
  'off ramp': { left: 'exitLeft', right: 'exitRight' },
};

// These report a change of the road's name or rules, which matters only at a real bend.
const PASSIVE_TYPES = ['new name', 'notification', 'use lane'];

function needsNoAction({ type, modifier }) {
  if (type === 'depart') return true;
  if (type === 'continue') return modifier === 'straight';
  return PASSIVE_TYPES.includes(type) && /straight|slight/.test(modifier);
}

/** Returns what the driver does at an OSRM step, or null if there is nothing to do. */
export function getManeuver(step) {
  const { type, modifier, exit } = step;
  if (needsNoAction(step)) return null;
  if (type === 'arrive') return 'arrive';
  // A route that ends on the roundabout has no exit.
  if (type === 'roundabout' || type === 'rotary') return exit ? 'roundabout' : 'enterRoundabout';
  if (type === 'exit roundabout' || type === 'exit rotary') return 'leaveRoundabout';
  const side = modifier?.split(' ').at(-1);
  // OSRM may add types, and asks clients to treat an unknown one as a turn.
  return SIDED_MANEUVERS_BY_TYPE[type]?.[side] ?? TURNS_BY_MODIFIER[modifier] ?? null;
}
