const MAX_SHORT_PRICE_LENGTH = 14;

/** Reports whether `priceText`, which can be a whole price list, fits a badge or the action bar. */
export function isShortPrice(priceText: string): boolean {
  return priceText !== '' && priceText.length <= MAX_SHORT_PRICE_LENGTH;
}
