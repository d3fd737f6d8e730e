import { advanceProgress, INITIAL_PROGRESS } from './progress.js';
import { findNextTurnIndex } from './routePlan.js';

// A slow or waiting car can reach this speed before the next fix.
const MIN_ASSUMED_SPEED_MPS = 9;
const NEXT_TURN_LEAD_S = 15;
// Covers the wait for the next fix, its error, and the time that the sentence takes.
const FOLLOWING_TURN_LEAD_S = 11;
const MIN_LONG_STRETCH_M = 1000;

export const INITIAL_GUIDANCE = { progress: INITIAL_PROGRESS, turnIndex: -1, announcedCount: 0 };

function listDueTurns({ turns }, { offsetM, speedMps }, { turnIndex, firstIndex }) {
  const assumedSpeedMps = Math.max(speedMps, MIN_ASSUMED_SPEED_MPS);
  const announcements = [];
  for (let index = firstIndex; index < turns.length; index++) {
    const turn = turns[index];
    const distanceM = turn.offsetM - offsetM;
    const isNext = index === turnIndex;
    if (distanceM > assumedSpeedMps * (isNext ? NEXT_TURN_LEAD_S : FOLLOWING_TURN_LEAD_S)) break;
    announcements.push({ kind: isNext ? 'next' : 'following', turn, distanceM });
  }
  return announcements;
}

/**
 * Applies `fix` to `guidance`, which starts as INITIAL_GUIDANCE, and returns the new one with the
 * `announcements` that are due. Each turn is announced once. An announcement is
 * {kind, turn, distanceM}, and its kind is:
 * - 'next': the turn ahead;
 * - 'following': a turn that comes too soon after the previous one to wait for it;
 * - 'stretch': no turn for a long way. It has no `turn`.
 */
export function advanceGuidance(plan, guidance, fix) {
  const progress = advanceProgress(plan, guidance.progress, fix);
  // A car that returns to the route hears its next turn again.
  if (progress.isOffRoute || plan.turns.length === 0) {
    return { guidance: { ...INITIAL_GUIDANCE, progress }, announcements: [] };
  }

  const turnIndex = findNextTurnIndex(plan, progress.offsetM);
  // Turns that were passed without GPS are skipped.
  const firstIndex = Math.max(turnIndex, guidance.announcedCount);
  const announcements = listDueTurns(plan, progress, { turnIndex, firstIndex });
  const announcedCount = firstIndex + announcements.length;
  const distanceM = plan.turns[turnIndex].offsetM - progress.offsetM;
  if (turnIndex > guidance.turnIndex && distanceM >= MIN_LONG_STRETCH_M) {
    announcements.push({ kind: 'stretch', distanceM });
  }
  return {
    guidance: { progress, turnIndex: Math.max(turnIndex, guidance.turnIndex), announcedCount },
    announcements,
  };
}
