import { getTurnAngle } from '@flagfall/rules/geo.js';
import { listOnwardEdges } from './streetGraph.js';

function getModifier(angle) {
  const side = angle < 0 ? 'left' : 'right';
  const degrees = Math.abs(angle);
  if (degrees < 25) return 'straight';
  if (degrees < 55) return `slight ${side}`;
  if (degrees < 135) return side;
  return degrees < 170 ? `sharp ${side}` : 'uturn';
}

/** `edges` start at the roundabout's entry. Returns undefined if they end on it. */
function getRoundaboutExit(edges) {
  const exitIndex = edges.findIndex((edge) => !edge.street.isRoundabout);
  if (exitIndex === -1) return undefined;
  const hasExit = (edge) => listOnwardEdges(edge).some(({ street }) => !street.isRoundabout);
  return edges.slice(0, exitIndex).filter(hasExit).length;
}

/** Returns the maneuver onto `edges[index]`, or null where the street only goes on. */
function findManeuver(edges, index) {
  if (index === 0) return { type: 'depart' };
  const [previous, edge] = [edges[index - 1], edges[index]];
  const modifier = getModifier(getTurnAngle(previous.heading, edge.heading));
  if (previous.street.isRoundabout) {
    return edge.street.isRoundabout ? null : { type: 'exit roundabout', modifier };
  }
  if (edge.street.isRoundabout) {
    return { type: 'roundabout', modifier, exit: getRoundaboutExit(edges.slice(index)) };
  }

  const hasChoice = listOnwardEdges(previous).length > 1;
  const isNearlyStraight = /straight|slight/.test(modifier);
  if (edge.street.name === previous.street.name) {
    const isTurn = modifier === 'uturn' || (hasChoice && !isNearlyStraight);
    return isTurn ? { type: 'continue', modifier } : null;
  }
  const isOnlyNameChange = modifier === 'straight' || (isNearlyStraight && !hasChoice);
  return { type: isOnlyNameChange ? 'new name' : 'turn', modifier };
}

function createStep({ name }, maneuver) {
  return { distance: 0, name, driving_side: 'right', maneuver };
}

/** Returns the steps of a path of `edges`, in OSRM's shape. */
export function listSteps(edges) {
  const steps = [];
  edges.forEach((edge, index) => {
    const maneuver = findManeuver(edges, index);
    if (maneuver) steps.push(createStep(edge.street, { ...maneuver, location: edge.from }));
    steps.at(-1).distance += edge.lengthM;
  });
  const { street, to } = edges.at(-1);
  return [...steps, createStep(street, { type: 'arrive', location: to })];
}
