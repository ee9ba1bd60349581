import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAmount } from '../src/index.ts';

describe.each(['.', ','] as const)('where the decimal mark is "%s"', (mark) => {
  it.each([
    ['42,50', 42.5],
    ['42.50', 42.5],
    [' 42.5 ', 42.5],
    ['42', 42],
    ['42.', 42],
    [',5', 0.5],
    ['0.07', 0.07],
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['1 234,56', 1234.56],
    ['1\u202f234,56', 1234.56],
    ['1’234.50', 1234.5],
    ['1 234', 1234],
    ['1,00,000', 100_000],
    ['€42,50', 42.5],
    ['42,50 €', 42.5],
    ['R$ 42,50', 42.5],
    ['CHF 9', 9],
    ['12 kr.', 12],
    ['٤٢٫٥٠', 42.5],
    ['４２．５', 42.5],
  ])('reads %s as %d', (typed, amount) => {
    expect(parseAmount(typed, mark)).toBe(amount);
  });

  it.each([
    ['', 'Enter the amount'],
    ['€', 'Enter the amount'],
    ['0', 'more than 0'],
    ['-5', 'more than 0'],
    ['100000.01', 'at most 100,000'],
    ['0,500', 'two decimals'],
    ['1.2345', 'two decimals'],
    ['1,234.567', 'two decimals'],
    ['1.234.56', 'unclear'],
    ['1,2,3', 'unclear'],
    ['12 50', 'unclear'],
    ['12k', 'unclear'],
    ['50¢', 'unclear'],
    ['1e3', 'unclear'],
    ['.', 'unclear'],
    ['4€50', 'unclear'],
  ])('refuses "%s"', (typed, cause) => {
    expect(() => parseAmount(typed, mark)).toThrow(cause);
  });
});

it('reads three digits after a mark by the region', () => {
  expect([parseAmount('1,234', '.'), parseAmount('1.234', ',')]).toEqual([1234, 1234]);
  expect(() => parseAmount('1,234', ',')).toThrow('two decimals');
  expect(() => parseAmount('1.234', '.')).toThrow('two decimals');
});

it('reads back any amount as any of these regions writes it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR');
  const readsBack = fc.property(fc.integer({ min: 1, max: 10_000_000 }), locales, (hundredths, locale) => {
    const typed = (hundredths / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
    expect(parseAmount(typed, '.')).toBe(hundredths / 100);
  });
  fc.assert(readsBack, { seed: 1, numRuns: 500 });
});
