import fc from 'fast-check';
import { DAY_MS } from './duration';
import type { PassPurchase, PurchaseStatus } from './entitlement';
import {
  computePassTerm,
  countRemainingDays,
  deriveEntitlement,
  mergePurchases,
  PURCHASE_STATUSES,
} from './entitlement';

function createPurchase(day: number, status: PurchaseStatus = 'purchased'): PassPurchase {
  return { transactionId: `day-${day}`, productId: 'trip_pass', purchasedAt: day * DAY_MS, status };
}

function createHistory(purchases: PassPurchase[], approvalRequestedAt: number | null = null) {
  return { purchases, approvalRequestedAt };
}

describe('computePassTerm', () => {
  test.each([
    ['day 0', [createPurchase(0)], 30],
    ['days 0 and 20', [createPurchase(0), createPurchase(20)], 60],
    ['days 0 and 40', [createPurchase(0), createPurchase(40)], 70],
    ['day 0, refunded, and day 20', [createPurchase(0, 'revoked'), createPurchase(20)], 50],
    ['day 0, and day 20 pending', [createPurchase(0), createPurchase(20, 'pending')], 30],
    ['day 0, consumed, and day 20', [createPurchase(0, 'consumed'), createPurchase(20)], 60],
  ])('computes the expiry of passes bought on %s', (_name, purchases, expectedDay) => {
    expect(computePassTerm(purchases)?.expiresAt).toBe(expectedDay * DAY_MS);
  });

  test('reports the latest paid purchase', () => {
    expect(computePassTerm([createPurchase(20), createPurchase(0)])).toMatchObject({
      transactionId: 'day-20',
      purchasedAt: 20 * DAY_MS,
    });
  });
});

describe('deriveEntitlement', () => {
  test.each([
    [30 * DAY_MS - 1, 'active'],
    [30 * DAY_MS, 'expired'],
    [400 * DAY_MS, 'expired'],
    [-5 * DAY_MS, 'active'],
  ])('a pass bought at time 0 is, at time %d, %s', (now, expectedState) => {
    expect(deriveEntitlement(createHistory([createPurchase(0)]), now).state).toBe(expectedState);
  });

  test('is none when the only purchase was refunded', () => {
    expect(deriveEntitlement(createHistory([createPurchase(0, 'revoked')]), DAY_MS)).toEqual({
      state: 'none',
    });
  });

  test('is pending when a purchase awaits approval after an expired pass', () => {
    const history = createHistory([createPurchase(0), createPurchase(40, 'pending')]);

    expect(deriveEntitlement(history, 43 * DAY_MS)).toEqual({
      state: 'pending',
      pendingSince: 40 * DAY_MS,
    });
  });

  test('stays active while an extension awaits approval', () => {
    const history = createHistory([createPurchase(0)], 5 * DAY_MS);

    expect(deriveEntitlement(history, 5 * DAY_MS)).toMatchObject({
      state: 'active',
      pendingSince: 5 * DAY_MS,
    });
  });

  test.each([
    [DAY_MS - 1, 'pending'],
    [DAY_MS, 'none'],
  ])('an approval request made at time 0 is, at time %d, %s', (now, expectedState) => {
    expect(deriveEntitlement(createHistory([], 0), now).state).toBe(expectedState);
  });
});

test.each([
  [0, 30],
  [1, 30],
  [2 * DAY_MS, 28],
  [30 * DAY_MS - 1, 1],
  [31 * DAY_MS, 0],
])('countRemainingDays at time %d of a 30-day pass is %d', (now, expectedCount) => {
  expect(countRemainingDays(30 * DAY_MS, now)).toBe(expectedCount);
});

describe('mergePurchases', () => {
  const emptyList = { purchases: [], isExhaustive: true };

  test('keeps a stored purchase that a partial list omits', () => {
    const list = { purchases: [createPurchase(20)], isExhaustive: false };

    expect(mergePurchases(createHistory([createPurchase(0)]), list).purchases).toEqual([
      createPurchase(0),
      createPurchase(20),
    ]);
  });

  test('drops a stored purchase that an exhaustive list omits', () => {
    expect(mergePurchases(createHistory([createPurchase(0)]), emptyList).purchases).toEqual([]);
  });

  test('keeps a consumed purchase, which no list can return', () => {
    const history = createHistory([createPurchase(0, 'consumed')]);

    expect(mergePurchases(history, emptyList)).toEqual(history);
  });

  test("takes the store's status of a known transaction", () => {
    const list = { purchases: [createPurchase(0, 'revoked')], isExhaustive: false };

    expect(mergePurchases(createHistory([createPurchase(0)]), list).purchases).toEqual([
      createPurchase(0, 'revoked'),
    ]);
  });

  test.each([
    ['a new paid purchase ends', 6, null],
    ['a known purchase does not end', 0, 5 * DAY_MS],
  ])('%s the approval request', (_name, listedDay, expectedRequestedAt) => {
    const history = createHistory([createPurchase(0)], 5 * DAY_MS);
    const list = { purchases: [createPurchase(listedDay)], isExhaustive: false };

    expect(mergePurchases(history, list).approvalRequestedAt).toBe(expectedRequestedAt);
  });
});

describe('properties', () => {
  const PROPERTY_OPTIONS = { seed: 30, numRuns: 500 };
  const daysArbitrary = fc.uniqueArray(fc.nat(400), { minLength: 1, maxLength: 12 });
  const purchasesArbitrary = fc
    .uniqueArray(fc.tuple(fc.nat(400), fc.constantFrom(...PURCHASE_STATUSES)), {
      selector: ([day]) => day,
      maxLength: 12,
    })
    .map(entries => entries.map(([day, status]) => createPurchase(day, status)));
  const getExpiry = (purchases: PassPurchase[]) => computePassTerm(purchases)?.expiresAt ?? 0;

  test('the expiry equals a day-by-day simulation of a balance of days', () => {
    fc.assert(
      fc.property(daysArbitrary, days => {
        let balance = 0;
        let day = 0;
        for (; day <= Math.max(...days) || balance > 0; day += 1) {
          balance = Math.max(0, balance + (days.includes(day) ? 30 : 0) - 1);
        }

        expect(getExpiry(days.map(purchaseDay => createPurchase(purchaseDay)))).toBe(day * DAY_MS);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('order and duplicates do not affect the term', () => {
    const shuffledArbitrary = purchasesArbitrary.chain(purchases =>
      fc.tuple(
        fc.constant(purchases),
        fc.shuffledSubarray([...purchases, ...purchases], { minLength: 2 * purchases.length }),
      ),
    );

    fc.assert(
      fc.property(shuffledArbitrary, ([purchases, shuffledPurchases]) => {
        expect(computePassTerm(shuffledPurchases)).toEqual(computePassTerm(purchases));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a later purchase adds at least 30 days', () => {
    fc.assert(
      fc.property(purchasesArbitrary, fc.integer({ min: 401, max: 900 }), (purchases, day) => {
        const addedTime = getExpiry([...purchases, createPurchase(day)]) - getExpiry(purchases);

        expect(addedTime).toBeGreaterThanOrEqual(30 * DAY_MS);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a refund never extends the pass', () => {
    fc.assert(
      fc.property(daysArbitrary, days => {
        const purchases = days.map(day => createPurchase(day));
        const refundedPurchases = [createPurchase(days[0]!, 'revoked'), ...purchases.slice(1)];

        expect(getExpiry(refundedPurchases)).toBeLessThanOrEqual(getExpiry(purchases));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('merging the same list twice changes nothing', () => {
    fc.assert(
      fc.property(
        purchasesArbitrary,
        purchasesArbitrary,
        fc.boolean(),
        (storedPurchases, purchases, isExhaustive) => {
          const once = mergePurchases(createHistory(storedPurchases), { purchases, isExhaustive });
          const twice = mergePurchases(once, { purchases, isExhaustive });

          expect(new Set(twice.purchases)).toEqual(new Set(once.purchases));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
