import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advanceGuidance, INITIAL_GUIDANCE } from '@flagfall/rules/guidance/announcements.js';
import { getManeuver } from '@flagfall/rules/guidance/maneuvers.js';
import { createRoutePlan } from '@flagfall/rules/guidance/routePlan.js';
import { buildGuidedRoute } from '@flagfall/rules/guidance/steps.js';
import { createRoadRoute } from '../support/guidedRoutes.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';

const START_MS = Date.parse('2027-01-13T15:00:00Z');
const TWO_TURNS = [
  { eastM: 500, modifier: 'left', name: 'Durazno' },
  { eastM: 500, northM: 500, modifier: 'right', name: 'Minas' },
  { eastM: 900, northM: 500 },
];
const THERE_AND_BACK = [
  { eastM: 200, type: 'new name', modifier: 'straight' },
  { eastM: 600, modifier: 'uturn', name: 'Colonia' },
  { eastM: 200, modifier: 'right', name: 'Minas' },
  { eastM: 200, northM: 400 },
];

function createPlan(corners, from = ORIGIN) {
  const to = offsetPosition(ORIGIN, corners.at(-1));
  return createRoutePlan(buildGuidedRoute(createRoadRoute(corners), from, to));
}

/** Applies a fix every 5 s, eastward at 36 km/h unless a point says otherwise. */
function drive(plan, points) {
  let guidance = INITIAL_GUIDANCE;
  let timeMs = START_MS;
  const announced = [];
  for (const { eastM, northM, delayS = 5, ...velocity } of points) {
    timeMs += delayS * 1000;
    const position = offsetPosition(ORIGIN, { eastM, northM });
    const fix = { ...position, heading: 90, speedKmh: 36, timeMs, ...velocity };
    const result = advanceGuidance(plan, guidance, fix);
    guidance = result.guidance;
    announced.push(...result.announcements.map(({ kind, turn }) => [kind, turn?.name]));
  }
  return { ...guidance.progress, turnIndex: guidance.turnIndex, announced };
}

test('a turn is announced once, however many fixes approach it', () => {
  const points = [300, 350, 400, 450, 480].map((eastM) => ({ eastM }));

  assert.deepEqual(drive(createPlan(TWO_TURNS), points).announced, [['next', 'Durazno']]);
});

test('a fast car hears of a turn from further away', () => {
  const { announced } = drive(createPlan(TWO_TURNS), [{ eastM: 100, speedKmh: 100 }]);

  assert.deepEqual(announced, [['next', 'Durazno']]);
});

test('a turn just after another is announced before the first is reached', () => {
  const plan = createPlan([TWO_TURNS[0], { ...TWO_TURNS[1], northM: 20 }, TWO_TURNS[2]]);

  assert.deepEqual(drive(plan, [{ eastM: 400 }, { eastM: 450 }]).announced, [
    ['next', 'Durazno'],
    ['following', 'Minas'],
  ]);
});

test('a turn that was passed without GPS is not announced', () => {
  const points = [{ eastM: 0 }, { eastM: 500, northM: 400, heading: 0, delayS: 90 }];

  assert.deepEqual(drive(createPlan(TWO_TURNS), points).announced, [['next', 'Minas']]);
});

test('a long stretch is announced once', () => {
  const { announced } = drive(createPlan([{ eastM: 3000 }]), [{ eastM: 0 }, { eastM: 50 }]);

  assert.deepEqual(announced, [['stretch', undefined]]);
});

test('drift does not carry a waiting car past its turn', () => {
  const points = [{ eastM: 492 }, { eastM: 500, northM: 18 }].map((point) => ({
    ...point,
    speedKmh: 0,
  }));

  assert.equal(drive(createPlan(TWO_TURNS), points).turnIndex, 0);
});

test('a turn just before the stop is passed on reaching the stop', () => {
  const plan = createPlan([TWO_TURNS[0], { eastM: 500, northM: 8 }]);

  assert.equal(drive(plan, [{ eastM: 500, northM: 8, speedKmh: 0 }]).turnIndex, 1);
});

test('a turn at a junction that the route passes twice belongs to the right pass', () => {
  assert.equal(Math.round(createPlan(THERE_AND_BACK).turns[1].offsetM), 1000);
});

test('where the route doubles back, the heading decides which way the car is on', () => {
  const { offsetM } = drive(createPlan(THERE_AND_BACK), [{ eastM: 400, heading: 270 }]);

  assert.equal(Math.round(offsetM), 800);
});

test('one stray fix is not a detour', () => {
  const points = [{ eastM: 100 }, { eastM: 150, northM: 200 }];

  assert.equal(drive(createPlan(TWO_TURNS), points).isOffRoute, false);
});

test('a missed turn is noticed at the second fix', () => {
  const points = [480, 530, 580].map((eastM) => ({ eastM }));

  assert.equal(drive(createPlan(TWO_TURNS), points).isOffRoute, true);
});

test('a car that turns round on the route has left it', () => {
  const points = [{ eastM: 300 }, { eastM: 270, heading: 270 }, { eastM: 220, heading: 270 }];

  assert.equal(drive(createPlan(TWO_TURNS), points).isOffRoute, true);
});

test('a car that rejoins the route further on is guided from there', () => {
  const points = [{ northM: 200 }, { eastM: 500, northM: 400, heading: 0 }];

  assert.deepEqual(drive(createPlan(TWO_TURNS), points).announced, [['next', 'Minas']]);
});

test('a car that only crosses the route has not rejoined it', () => {
  const points = [{ northM: 200 }, { eastM: 500, northM: 200 }];

  assert.equal(drive(createPlan(TWO_TURNS), points).isOffRoute, true);
});

test('a car that starts away from the road is on the route', () => {
  const carPark = { northM: -150 };
  const plan = createPlan(TWO_TURNS, offsetPosition(ORIGIN, carPark));

  assert.equal(drive(plan, [{ ...carPark, speedKmh: 0 }]).isOffRoute, false);
});

test('the exit of a small roundabout is not a turn of its own', () => {
  const steps = [
    { coordinateIndex: 1, type: 'roundabout', exit: 1 },
    { coordinateIndex: 2, type: 'exit roundabout', exit: 1 },
  ];
  const { coordinates } = createRoadRoute([{ eastM: 100 }, { eastM: 110 }, { eastM: 300 }]);

  assert.equal(createRoutePlan({ coordinates, steps }).turns.length, 1);
});

test('a route without steps has no turns', () => {
  const plan = createRoutePlan({ coordinates: createRoadRoute(TWO_TURNS).coordinates });

  assert.deepEqual([plan.turns, drive(plan, [{ eastM: 450 }]).announced], [[], []]);
});

test('a route of no length can be followed', () => {
  const { offsetM, isOffRoute } = drive(createPlan([{ eastM: 0 }]), [{ speedKmh: 0 }]);

  assert.deepEqual([offsetM, isOffRoute], [0, false]);
});

const MANEUVER_CASES = [
  [{ type: 'end of road', modifier: 'left' }, 'left'],
  [{ type: 'continue', modifier: 'uturn' }, 'uTurn'],
  [{ type: 'fork', modifier: 'slight right' }, 'keepRight'],
  [{ type: 'off ramp', modifier: 'slight left' }, 'exitLeft'],
  [{ type: 'rotary', modifier: 'right', exit: 2 }, 'roundabout'],
  [{ type: 'roundabout', modifier: 'right', exit: null }, 'enterRoundabout'],
  [{ type: 'a future type', modifier: 'sharp right' }, 'sharpRight'],
  [{ type: 'a future type', modifier: null }, null],
  [{ type: 'new name', modifier: 'slight left' }, null],
  [{ type: 'depart', modifier: 'left' }, null],
];

for (const [step, expected] of MANEUVER_CASES) {
  test(`the step ${JSON.stringify(step)} is the maneuver ${expected}`, () => {
    assert.equal(getManeuver(step), expected);
  });
}
