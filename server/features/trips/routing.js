import { buildRoute, buildStraightRoute } from '@flagfall/rules/routes.js';

/** Returns the road route, or a straight line if there is no router or it fails. */
export async function getRoute({ router, logger }, from, to) {
  try {
    const roadRoute = await router?.findRoute(from, to);
    if (roadRoute) return buildRoute(roadRoute);
  } catch (error) {
    logger.warn({ error }, 'router failed');
  }
  return buildStraightRoute(from, to);
}
