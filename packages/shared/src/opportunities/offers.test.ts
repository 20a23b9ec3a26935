import { expect, test } from 'vitest';
import { compareOffers } from './offers';

test('offers are compared as yearly figures, and never across currencies', () => {
  const groups = compareOffers([
    { amount: 5000, period: 'month', currency: 'USD' },
    { amount: 90_000, period: 'year', currency: 'EUR' },
    { amount: 30, period: 'hour', currency: 'USD' },
  ]);
  expect(groups).toMatchObject([
    {
      currency: 'USD',
      offers: [
        { yearly: 62_400, belowBest: 0 },
        { yearly: 60_000, belowBest: 2400 },
      ],
    },
    { currency: 'EUR', offers: [{ yearly: 90_000, belowBest: 0 }] },
  ]);
});
