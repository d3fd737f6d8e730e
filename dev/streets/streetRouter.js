import { getPathLengthM, getTurnAngle, toCoordinate, toPosition } from '@flagfall/rules/geo.js';
import pathFinders from 'ngraph.path';
import { getStreetGraph, ruler, toNodeId } from './streetGraph.js';
import { listSteps } from './streetSteps.js';

const AVERAGE_SPEED_MPS = 6;
const MAX_SNAP_DISTANCE_M = 300;
const EPSILON_M = 0.1;
const HEADING_TOLERANCE = 60;
const SIDE_STREET_COST_FACTOR = 1.4;

export function findNearest(items, coordinate, getCoordinate) {
  let nearest = { item: null, distanceM: Infinity };
  for (const item of items) {
    const distanceM = ruler.distance(coordinate, getCoordinate(item));
    if (distanceM < nearest.distanceM) nearest = { item, distanceM };
  }
  return nearest;
}

/** Returns the nearest `point` of a street and the `edges` through it, or null if it is far away. */
function snapToEdges(position, heading = null) {
  const { edges } = getStreetGraph();
  const coordinate = toCoordinate(position);
  const searchBox = ruler.bufferPoint(coordinate, 2 * MAX_SNAP_DISTANCE_M);
  const isUsable = (edge) =>
    heading === null || Math.abs(getTurnAngle(heading, edge.heading)) <= HEADING_TOLERANCE;
  const getNearestPoint = ({ from, to }) => ruler.pointOnLine([from, to], coordinate).point;

  const candidates = edges.filter(
    (edge) => ruler.insideBBox(edge.from, searchBox) && isUsable(edge),
  );
  const { item, distanceM } = findNearest(candidates, coordinate, getNearestPoint);
  if (distanceM > MAX_SNAP_DISTANCE_M) return null;
  const point = getNearestPoint(item);
  const isThroughPoint = ({ from, to }) =>
    ruler.pointToSegmentDistance(point, from, to) < EPSILON_M;
  return { point, edges: candidates.filter(isThroughPoint) };
}

/** Returns the nearest point of the street network, or null if it is far away. */
export function snapToStreet(position) {
  const snap = snapToEdges(position);
  return snap && toPosition(snap.point);
}

function getCost({ lengthM, street }) {
  return street.isAvenue ? lengthM : lengthM * SIDE_STREET_COST_FACTOR;
}

function cutEdge(edge, from, to) {
  return { ...edge, from, to, lengthM: ruler.distance(from, to) };
}

/** Returns the edges from `start`, a point on `firstEdge`, to `end`, a point on `lastEdge`. */
function findPath(firstEdge, start, lastEdge, end) {
  const isEndAhead = ruler.distance(start, firstEdge.to) >= ruler.distance(end, firstEdge.to) - 1;
  if (firstEdge === lastEdge && isEndAhead) return [cutEdge(firstEdge, start, end)];

  const { graph } = getStreetGraph();
  const options = {
    oriented: true,
    distance: (fromNode, toNode, link) => getCost(link.data),
    heuristic: (fromNode, toNode) => ruler.distance(fromNode.data, toNode.data),
  };
  const nodes = pathFinders
    .aStar(graph, options)
    .find(toNodeId(firstEdge.to), toNodeId(lastEdge.from))
    .reverse();
  return [
    cutEdge(firstEdge, start, firstEdge.to),
    ...nodes.slice(1).map((node, index) => graph.getLink(nodes[index].id, node.id).data),
    cutEdge(lastEdge, lastEdge.from, end),
  ];
}

function findCheapestPath(start, end) {
  const getPathCost = (path) => path.reduce((total, edge) => total + getCost(edge), 0);
  const paths = start.edges.flatMap((firstEdge) =>
    end.edges.map((lastEdge) => findPath(firstEdge, start.point, lastEdge, end.point)),
  );
  const [path] = paths.sort((first, second) => getPathCost(first) - getPathCost(second));
  // From or to a junction, nothing of the first or last edge may be driven.
  const drivenEdges = path.filter((edge) => edge.lengthM > EPSILON_M);
  return drivenEdges.length > 0 ? drivenEdges : path.slice(0, 1);
}

/** A stand-in for the OSRM router. It knows one-way streets, but no turn restrictions. */
export const streetRouter = {
  findRoute(from, to, { includesSteps, heading } = {}) {
    const start = snapToEdges(from, heading);
    const end = snapToEdges(to);
    if (!start || !end) return null;
    const edges = findCheapestPath(start, end);
    const coordinates = [start.point, ...edges.map((edge) => edge.to)];
    const distanceM = getPathLengthM(coordinates);
    const steps = includesSteps ? listSteps(edges) : [];
    return { coordinates, distanceM, durationS: distanceM / AVERAGE_SPEED_MPS, steps };
  },
};
