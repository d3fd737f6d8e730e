import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeOfferBlockers } from '@flagfall/app/format/offerBlockers.js';

const VALID = { state: 'approved', daysUntilExpiry: null };
const EXPIRED = { state: 'approved', daysUntilExpiry: -1 };
const SUBMITTED = { state: 'submitted', daysUntilExpiry: null };
const REJECTED = { state: 'rejected', daysUntilExpiry: null };

function listBlockers({ licences = [VALID], status = 'approved', ...phoneState }) {
  const documents = [
    ...licences.map((licence) => ({ ...licence, type: 'licence' })),
    { ...VALID, type: 'registration' },
    { ...VALID, type: 'photo' },
  ];
  const blockers = describeOfferBlockers({ driver: { status }, documents, ...phoneState });
  return Object.keys(blockers).filter((cause) => blockers[cause]);
}

const CASES = [
  ['a licence on its last day', { licences: [{ ...VALID, daysUntilExpiry: 0 }] }, []],
  ['a rejected renewal of a valid licence', { licences: [VALID, REJECTED] }, []],
  ['an expired licence', { licences: [EXPIRED] }, ['documents']],
  [
    'an expired licence with a renewal in review',
    { licences: [EXPIRED, SUBMITTED] },
    ['documents'],
  ],
  ['an application in review', { status: 'pending_review', licences: [SUBMITTED] }, ['account']],
  ['an app that is too old', { isUpdateRequired: true }, ['update']],
  [
    'a withdrawn permission',
    { locationPermission: 'denied', isGpsLost: true },
    ['location', 'gps'],
  ],
];

for (const [title, state, expectedCauses] of CASES) {
  test(`${title} blocks offers by: ${expectedCauses.join(', ') || 'nothing'}`, () => {
    assert.deepEqual(listBlockers(state), expectedCauses);
  });
}
