import fc from 'fast-check';

import { FEE_RULE, parseNumberInput, PRICE_RULE, RATE_RULE } from './numberInput';

const PROPERTY_OPTIONS = { seed: 1 };

describe('a price', () => {
  test.each([
    ['19.99', 19.99],
    ['19,99', 19.99],
    ['１９．９９', 19.99],
    ['１９。９９', 19.99],
    [' $19.99 ', 19.99],
    ['US$ 19,99', 19.99],
    ['19,99 $US', 19.99],
    ['19.99 USD', 19.99],
    ['1,299.99', 1299.99],
    ['1.299,99', 1299.99],
    ['1\u202f299,99', 1299.99],
    ['1’299.99', 1299.99],
    ['1 299', 1299],
    ['20', 20],
    ['20.', 20],
    ['.5', 0.5],
    ['0.01', 0.01],
    ['100000', 100000],
  ])('%j is %d', (text, value) => {
    expect(parseNumberInput(text, PRICE_RULE)).toEqual({ isValid: true, value });
  });

  test.each(['1,299', '1.299', '$12,500', '120,000'])('%j is ambiguous', text => {
    expect(parseNumberInput(text, PRICE_RULE)).toEqual({ isValid: false, error: 'ambiguous' });
  });

  test.each(['0', '-5', '100000.01', '1e3', '0x10', '.', '1.2.3', '12,34.56', '19 99', 'free'])(
    '%j is invalid',
    text => {
      expect(parseNumberInput(text, PRICE_RULE)).toEqual({ isValid: false, error: 'invalid' });
    },
  );

  test.each(['0.125', '1299.999', '19.9999'])('%j has too many decimals', text => {
    expect(parseNumberInput(text, PRICE_RULE)).toEqual({
      isValid: false,
      error: 'tooManyDecimals',
    });
  });

  test.each(['', '  ', '$'])('%j is empty', text => {
    expect(parseNumberInput(text, PRICE_RULE)).toEqual({ isValid: false, error: 'empty' });
  });

  test.each(['en-US', 'es-MX', 'pt-BR', 'fr-FR', 'de-DE', 'de-CH', 'it-IT', 'ja-JP'])(
    'formatted for %s parses to the same value',
    locale => {
      const { format } = new Intl.NumberFormat(locale, { style: 'currency', currency: 'USD' });
      fc.assert(
        fc.property(fc.integer({ min: 1, max: 10_000_000 }), cents => {
          const value = cents / 100;
          expect(parseNumberInput(format(value), PRICE_RULE)).toEqual({ isValid: true, value });
        }),
        PROPERTY_OPTIONS,
      );
    },
  );
});

describe('a fee', () => {
  test.each([
    ['0', 0],
    ['3,5', 3.5],
    ['３．５％', 3.5],
    ['15 %', 15],
  ])('%j is %d', (text, value) => {
    expect(parseNumberInput(text, FEE_RULE)).toEqual({ isValid: true, value });
  });

  test.each(['15.1', '-1', ','])('%j is invalid', text => {
    expect(parseNumberInput(text, FEE_RULE)).toEqual({ isValid: false, error: 'invalid' });
  });
});

describe('a rate', () => {
  test.each([
    ['R$ 5,1234', 5.1234],
    ['0.791', 0.791],
    ['4.150,25', 4150.25],
    ['1,042,000', 1042000],
  ])('%j is %d', (text, value) => {
    expect(parseNumberInput(text, RATE_RULE)).toEqual({ isValid: true, value });
  });

  test('that can be 4150 or 4.15 is ambiguous', () => {
    expect(parseNumberInput('4.150', RATE_RULE)).toEqual({ isValid: false, error: 'ambiguous' });
  });
});

test('no text parses to a value outside the rule', () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(...'0123456789.,- $e') });
  fc.assert(
    fc.property(numberLikeText, text => {
      const result = parseNumberInput(text, PRICE_RULE);
      expect(!result.isValid || (result.value > 0 && result.value <= 100_000)).toBe(true);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});
