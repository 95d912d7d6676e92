import fc from 'fast-check';

import { applyDiscounts, calculateBreakdown, sumAmounts } from './pricing';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const BRAZIL = { currency: 'BRL', fxRate: 5, surchargePct: 3.5 };

test.each([
  // price, currency, rate, fee %, tax, subtotal, converted, fee, total
  [20, 'BRL', 5, 3.5, 1.3, 21.3, 106.5, 3.73, 110.23],
  [19.99, 'BRL', 5, 3.5, 1.3, 21.29, 106.45, 3.72, 110.17],
  [1, 'USD', 1, 0, 0.07, 1.07, 1.07, 0, 1.07],
  [10, 'GBP', 0.79, 0, 0.65, 10.65, 8.41, 0, 8.41],
  [20, 'JPY', 150, 0, 1.3, 21.3, 3195, 0, 3195],
  [19.99, 'JPY', 150, 2, 1.3, 21.29, 3193, 64, 3257],
])(
  '%d USD in %s at a rate of %d with a fee of %d',
  (tagPriceUsd, currency, fxRate, surchargePct, ...expectedRows) => {
    const { taxUsd, subtotalUsd, convertedHome, feeHome, finalHome } = calculateBreakdown({
      tagPriceUsd,
      currency,
      fxRate,
      surchargePct,
    });

    expect([taxUsd, subtotalUsd, convertedHome, feeHome, finalHome]).toEqual(expectedRows);
  },
);

test('discounts compound before tax', () => {
  expect(calculateBreakdown({ ...BRAZIL, tagPriceUsd: 80, discountPcts: [40, 20] })).toMatchObject({
    netPriceUsd: 38.4,
    taxUsd: 2.5,
    subtotalUsd: 40.9,
    convertedHome: 204.48,
    feeHome: 7.16,
    finalHome: 211.64,
  });
});

test('each discount is itemized', () => {
  expect(applyDiscounts(125, [40, 20])).toEqual({
    discounts: [
      { pct: 40, amountUsd: 50 },
      { pct: 20, amountUsd: 15 },
    ],
    netPriceUsd: 60,
    savingsUsd: 65,
    totalDiscountPct: 52,
  });
});

test('the rate is 1 for USD whatever is passed', () => {
  const input = { tagPriceUsd: 20, currency: 'USD', fxRate: 5, surchargePct: 0 };

  expect(calculateBreakdown(input).finalHome).toBe(21.3);
});

test('tax and fee are reported together in the home currency', () => {
  expect(calculateBreakdown({ ...BRAZIL, tagPriceUsd: 20 }).taxAndFeeHome).toBe(10.23);
});

test('amounts add without floating-point error', () => {
  expect(sumAmounts([0.1, 0.2, 110.23])).toBe(110.53);
});

describe('for any price, rate and fee', () => {
  const priceCents = fc.integer({ min: 1, max: 10_000_000 });
  const rateTenThousandths = fc.integer({ min: 1, max: 200_000_000 });
  const feeBasisPoints = fc.integer({ min: 0, max: 1500 });
  const toCents = (amount: number) => Math.round(amount * 100);
  const calculateInEuros = (price: number, rate: number, fee: number) =>
    calculateBreakdown({
      tagPriceUsd: price / 100,
      currency: 'EUR',
      fxRate: rate / 10_000,
      surchargePct: fee / 100,
    });

  test('the total equals the formula in integer arithmetic', () => {
    fc.assert(
      fc.property(priceCents, rateTenThousandths, feeBasisPoints, (price, rate, fee) => {
        const numerator = BigInt(price) * 1065n * BigInt(rate) * BigInt(10_000 + fee);
        const denominator = 1000n * 10_000n * 10_000n;
        const expectedCents = Number((numerator + denominator / 2n) / denominator);

        expect(toCents(calculateInEuros(price, rate, fee).finalHome)).toBe(expectedCents);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the converted row and the fee row sum to the total', () => {
    fc.assert(
      fc.property(priceCents, rateTenThousandths, feeBasisPoints, (price, rate, fee) => {
        const { convertedHome, feeHome, finalHome } = calculateInEuros(price, rate, fee);

        expect(toCents(convertedHome) + toCents(feeHome)).toBe(toCents(finalHome));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the discount rows and the net price sum to the tag price', () => {
    const discountPcts = fc.array(fc.integer({ min: 1, max: 99 }), { maxLength: 3 });
    fc.assert(
      fc.property(priceCents, discountPcts, (price, pcts) => {
        const { discounts, netPriceUsd } = applyDiscounts(price / 100, pcts);
        const rows = [netPriceUsd, ...discounts.map(discount => discount.amountUsd)];

        expect(rows.reduce((total, row) => total + toCents(row), 0)).toBe(price);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
