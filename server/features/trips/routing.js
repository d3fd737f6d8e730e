import { buildGuidedRoute } from '@flagfall/rules/guidance/steps.js';
import { buildRoute, buildStraightRoute } from '@flagfall/rules/routes.js';

async function findRoadRoute({ router, logger }, from, to, options) {
  try {
    return await router?.findRoute(from, to, options);
  } catch (error) {
    logger.warn({ error }, 'router failed');
    return null;
  }
}

/** Returns the road route, or a straight line if there is no router or it fails. */
export async function getRoute(context, from, to) {
  const roadRoute = await findRoadRoute(context, from, to);
  return roadRoute ? buildRoute(roadRoute) : buildStraightRoute(from, to);
}

/** Like `getRoute`, with `steps`. It starts in the direction of `from.heading`, if that is given. */
export async function getGuidedRoute(context, from, to) {
  const options = { includesSteps: true, heading: from.heading };
  const roadRoute = await findRoadRoute(context, from, to, options);
  return roadRoute
    ? buildGuidedRoute(roadRoute, from, to)
    : { ...buildStraightRoute(from, to), steps: [] };
}
