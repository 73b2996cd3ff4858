const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2},\d{3}$/;

/**
 * Reads a non-negative number as people type it: `7,5`, `1 250`, `1,250.5`.
 * @returns {{ value: number } | { error: 'ambiguous' | 'invalid' }} `1,250` is ambiguous.
 */
export function parseDecimal(text) {
  const compactText = text.replace(/\s/g, '');
  if (AMBIGUOUS_NUMBER.test(compactText)) return { error: 'ambiguous' };
  if (GROUPED_NUMBER.test(compactText)) return { value: Number(compactText.replace(/,/g, '')) };
  if (PLAIN_NUMBER.test(compactText)) return { value: Number(compactText.replace(',', '.')) };
  return { error: 'invalid' };
}

/** Returns the number in `text`, or null if `text` is empty or not readable. */
export function toNumber(text) {
  return parseDecimal(text).value ?? null;
}

/** Sums amounts of at most 2 decimal places in integer hundredths, so that the sum is exact. */
export function sumExactly(amounts) {
  return amounts.reduce((total, amount) => total + Math.round(amount * 100), 0) / 100;
}

const numberFormat = new Intl.NumberFormat('en-AU', { maximumFractionDigits: 2 });
const priceFormat = new Intl.NumberFormat('en-AU', { style: 'currency', currency: 'AUD' });

export function formatNumber(value) {
  return numberFormat.format(value).replace('-', '−');
}

export function formatKg(weightKg) {
  return `${formatNumber(weightKg)} kg`;
}

export function formatAud(priceAud) {
  return priceFormat.format(priceAud);
}
