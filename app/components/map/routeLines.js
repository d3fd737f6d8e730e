const ROUTE_WIDTH = 5;
const TRACKED_ROUTE_WIDTH = 9;
const EDGE_WIDTH = 2;
const DOT_SPACING = 16;

/**
 * Returns the map lines that draw `route`: a dark edge, and `color` over it. A line is
 * {id, coordinates, color, width, dotSpacing}, and is solid if `dotSpacing` is null.
 */
export function listRouteLines(id, route, { color, edgeColor, isTracked }) {
  if (!(route?.coordinates?.length > 1)) return [];
  const { coordinates, isApproximate } = route;
  const width = isTracked && !isApproximate ? TRACKED_ROUTE_WIDTH : ROUTE_WIDTH;
  const line = { coordinates, dotSpacing: isApproximate ? DOT_SPACING : null };
  return [
    { ...line, id: `${id}-edge`, color: edgeColor, width: width + 2 * EDGE_WIDTH },
    { ...line, id, color, width },
  ];
}
