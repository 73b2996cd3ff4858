import { expect, test } from '@jest/globals';

/** Declares the tests that hold after any faults. `getResults` returns `reconcilePhone` results. */
export function declareDeliveryTests(getResults) {
  function collect(field) {
    return getResults().map((result) => result[field]);
  }

  test('every saved submission is received, failed or blocked by a failed one', () => {
    expect(collect('accountedIds')).toEqual(collect('savedIds'));
  });

  test('the server holds exactly the submissions that the phone has receipts for', () => {
    expect(collect('serverReceipts')).toEqual(collect('phoneReceipts'));
  });

  test('quota balances equal an independent sum', () => {
    expect(collect('reportedHundredths')).toEqual(collect('expectedHundredths'));
  });

  test('the app reports no error', () => {
    expect(collect('reportedErrors').flat()).toEqual([]);
  });
}
