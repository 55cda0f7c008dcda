import {createContext, useContext, useMemo} from 'react';
import {contentWidths, spacing, type ContentWidth} from '../theme/tokens';
import {useIsDesktop} from '../theme/useIsDesktop';

export const ContentWidthContext = createContext<ContentWidth>('wide');

/**
 * Returns the style of the padded, centered content column. As a list's `contentContainerStyle`
 * it leaves the list itself full width, so that the margins scroll too.
 *
 * @param width Defaults to the width of the enclosing Screen, and to `wide` outside one.
 */
export function useContentStyle(width?: ContentWidth) {
  const screenWidth = useContext(ContentWidthContext);
  const maxWidth = contentWidths[width ?? screenWidth];
  const paddingHorizontal = useIsDesktop() ? spacing.desktop : spacing.screen;

  return useMemo(
    () => ({width: '100%', maxWidth, alignSelf: 'center', paddingHorizontal}) as const,
    [maxWidth, paddingHorizontal],
  );
}
