function splitDecimal(value: string): { digits: string; places: number } {
  const [integerDigits = '', fractionDigits = ''] = value.split('.');
  return { digits: integerDigits + fractionDigits, places: fractionDigits.length };
}

/**
 * Divides two non-negative decimal strings and rounds half-up to `places`, without trailing zeros.
 * The result equals that of big.js, whose digit-by-digit division is too slow to run for every row
 * of an import. `divisor` must not be zero.
 */
export function divideDecimal(dividend: string, divisor: string, places: number): string {
  const dividendParts = splitDecimal(dividend);
  const divisorParts = splitDecimal(divisor);
  const numerator = BigInt(dividendParts.digits + '0'.repeat(divisorParts.places + places));
  const denominator = BigInt(divisorParts.digits + '0'.repeat(dividendParts.places));
  const quotient = (2n * numerator + denominator) / (2n * denominator);

  const digits = quotient.toString().padStart(places + 1, '0');
  const integerDigits = digits.slice(0, digits.length - places);
  const fractionDigits = digits.slice(digits.length - places).replace(/0+$/, '');
  return fractionDigits === '' ? integerDigits : `${integerDigits}.${fractionDigits}`;
}
