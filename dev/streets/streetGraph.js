import { createRuler } from '@flagfall/rules/geo.js';
import createGraph from 'ngraph.graph';
import { getStreetData } from './streetData.js';

// An edge is {from, to, street, lengthM, heading}: one direction of a street between two points.

export const ruler = createRuler(-34.9);

export function toNodeId(coordinate) {
  return coordinate.join();
}

function addEdge(graph, from, to, street) {
  const lengthM = ruler.distance(from, to);
  if (lengthM === 0) return;
  const edge = { from, to, street, lengthM, heading: ruler.bearing(from, to) };
  graph.addNode(toNodeId(from), from);
  graph.addNode(toNodeId(to), to);
  graph.addLink(toNodeId(from), toNodeId(to), edge);
}

/** Follows links forwards if `end` is 'toId', and backwards if it is 'fromId'. */
function findReachableIds(graph, startId, end) {
  const ids = new Set([startId]);
  for (const id of ids) {
    for (const link of graph.getLinks(id)) ids.add(link[end]);
  }
  return ids;
}

/** The map's border cuts one-way streets into dead ends, where no route could start or end. */
function removeDisconnectedNodes(graph, hubId) {
  const reachableIds = findReachableIds(graph, hubId, 'toId');
  const returningIds = findReachableIds(graph, hubId, 'fromId');
  graph.forEachNode(({ id }) => {
    if (!reachableIds.has(id) || !returningIds.has(id)) graph.removeNode(id);
  });
}

function buildStreetGraph() {
  const graph = createGraph();
  const streets = getStreetData().streets.filter((street) => street.isDrivable);
  for (const street of streets) {
    street.coordinates.slice(1).forEach((to, index) => {
      addEdge(graph, street.coordinates[index], to, street);
      if (!street.isOneWay) addEdge(graph, to, street.coordinates[index], street);
    });
  }
  const mainAvenue = streets.find((street) => street.name === 'Avenida 18 de Julio');
  removeDisconnectedNodes(graph, toNodeId(mainAvenue.coordinates[1]));

  const edges = [];
  graph.forEachLink((link) => {
    edges.push(link.data);
  });
  return { graph, edges };
}

let streetGraph;

/** Returns the directed `graph` of the drivable streets, and its `edges`. */
export function getStreetGraph() {
  return (streetGraph ??= buildStreetGraph());
}

/** Returns the edges that a car can take at the end of `edge` without turning round. */
export function listOnwardEdges({ from, to }) {
  return [...getStreetGraph().graph.getLinks(toNodeId(to))]
    .filter(({ fromId, toId }) => fromId === toNodeId(to) && toId !== toNodeId(from))
    .map((link) => link.data);
}
