import {useWindowDimensions} from 'react-native';
import {useIsDesktop} from '../../theme/useIsDesktop';

const MAX_SHORT_PRICE_LENGTH = 14;
const MAX_ACTION_BAR_PRICE_LENGTH = 7;
const MIN_ACTION_BAR_WIDTH = 360;

/** Reports whether `priceText`, which can be a whole price list, fits a badge. */
export function isShortPrice(priceText: string): boolean {
  return priceText !== '' && priceText.length <= MAX_SHORT_PRICE_LENGTH;
}

/** Reports whether the price fits beside the main action. Otherwise it gets a row of its own. */
export function useIsPriceBesideAction(priceText: string): boolean {
  const isDesktop = useIsDesktop();
  const {width, fontScale} = useWindowDimensions();
  const fitsActionBar =
    priceText.length <= MAX_ACTION_BAR_PRICE_LENGTH && width / fontScale >= MIN_ACTION_BAR_WIDTH;

  return isShortPrice(priceText) && (isDesktop || fitsActionBar);
}
