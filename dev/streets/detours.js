import { getTurnAngle } from '@flagfall/rules/geo.js';
import { getStreetGraph, listOnwardEdges, toNodeId } from './streetGraph.js';

const DETOUR_LENGTH_M = 250;

function listEdgesStraightOn(firstEdge) {
  const edges = [];
  let lengthM = 0;
  let edge = firstEdge;
  while (edge && lengthM < DETOUR_LENGTH_M) {
    edges.push(edge);
    lengthM += edge.lengthM;
    const getHeadingChange = ({ heading }) => Math.abs(getTurnAngle(edges.at(-1).heading, heading));
    [edge] = listOnwardEdges(edge).sort(
      (first, second) => getHeadingChange(first) - getHeadingChange(second),
    );
  }
  return edges;
}

/**
 * Returns each wrong street that a car could take from a route, as {coordinates, junctionIndex,
 * heading}: the route up to the junction and a few blocks of that street, and the final heading.
 */
export function listDetours(coordinates) {
  const { graph } = getStreetGraph();
  return coordinates.slice(1, -1).flatMap((junction, previousIndex) => {
    if (!graph.hasNode(toNodeId(junction))) return [];
    const junctionIndex = previousIndex + 1;
    return listOnwardEdges({ from: coordinates[previousIndex], to: junction })
      .filter((edge) => toNodeId(edge.to) !== toNodeId(coordinates[junctionIndex + 1]))
      .map(listEdgesStraightOn)
      .map((edges) => ({
        coordinates: [...coordinates.slice(0, junctionIndex + 1), ...edges.map((edge) => edge.to)],
        junctionIndex,
        heading: edges.at(-1).heading,
      }));
  });
}
