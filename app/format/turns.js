import { t } from '@flagfall/rules/i18n/translate.js';

// Each maneuver's instruction, without a street and with one.
const INSTRUCTIONS = {
  left: [() => t('guidance.turns.left'), ({ name }) => t('guidance.turns.leftOnto', { name })],
  right: [() => t('guidance.turns.right'), ({ name }) => t('guidance.turns.rightOnto', { name })],
  slightLeft: [
    () => t('guidance.turns.slightLeft'),
    ({ name }) => t('guidance.turns.slightLeftOnto', { name }),
  ],
  slightRight: [
    () => t('guidance.turns.slightRight'),
    ({ name }) => t('guidance.turns.slightRightOnto', { name }),
  ],
  sharpLeft: [
    () => t('guidance.turns.sharpLeft'),
    ({ name }) => t('guidance.turns.sharpLeftOnto', { name }),
  ],
  sharpRight: [
    () => t('guidance.turns.sharpRight'),
    ({ name }) => t('guidance.turns.sharpRightOnto', { name }),
  ],
  straight: [
    () => t('guidance.turns.straight'),
    ({ name }) => t('guidance.turns.straightOnto', { name }),
  ],
  uTurn: [() => t('guidance.turns.uTurn'), ({ name }) => t('guidance.turns.uTurnOnto', { name })],
  keepLeft: [
    () => t('guidance.turns.keepLeft'),
    ({ name }) => t('guidance.turns.keepLeftOnto', { name }),
  ],
  keepRight: [
    () => t('guidance.turns.keepRight'),
    ({ name }) => t('guidance.turns.keepRightOnto', { name }),
  ],
  mergeLeft: [
    () => t('guidance.turns.mergeLeft'),
    ({ name }) => t('guidance.turns.mergeLeftOnto', { name }),
  ],
  mergeRight: [
    () => t('guidance.turns.mergeRight'),
    ({ name }) => t('guidance.turns.mergeRightOnto', { name }),
  ],
  exitLeft: [
    () => t('guidance.turns.exitLeft'),
    ({ name }) => t('guidance.turns.exitLeftOnto', { name }),
  ],
  exitRight: [
    () => t('guidance.turns.exitRight'),
    ({ name }) => t('guidance.turns.exitRightOnto', { name }),
  ],
  roundabout: [
    ({ exit }) => t('guidance.turns.roundabout', { exit }),
    ({ exit, name }) => t('guidance.turns.roundaboutOnto', { exit, name }),
  ],
  enterRoundabout: [() => t('guidance.turns.enterRoundabout')],
  leaveRoundabout: [
    () => t('guidance.turns.leaveRoundabout'),
    ({ name }) => t('guidance.turns.leaveRoundaboutOnto', { name }),
  ],
  arrive: [() => t('guidance.turns.arrive')],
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
