import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../theme/createThemedStyles';
import {radius, sizes, spacing, type ContentWidth} from '../theme/tokens';
import {useIsDesktop} from '../theme/useIsDesktop';
import {CoverArtwork, type ArtworkSource} from './Artwork';
import {CoverHeader} from './CoverHeader';
import {ScreenContent} from './ScreenContent';
import {Skeleton} from './Skeleton';
import {ContentWidthContext} from './useContentStyle';

const PHONE_COVER_HEIGHT = 220;
const DESKTOP_COVER_HEIGHT = 248;
const SHORT_COVER_HEIGHT = 148;
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Omit it while loading to show a skeleton. */
  cover?: ArtworkSource;
  /** Lowers the cover on a phone, for content that starts with its own picture. */
  hasShortCover?: boolean;
  /** Shown in the header once the cover has scrolled away. */
  title: string;
  onBack: () => void;
  /** IconButtons of the `floating` variant. */
  actions?: ReactNode;
  /** An ActionBar. */
  footer?: ReactNode;
  width?: ContentWidth;
  /** Called on each scroll event within one screen of the end. */
  onEndReached?: () => void;
  children: ReactNode;
}

export function CoverScreen({
  cover,
  hasShortCover = false,
  footer,
  width = 'regular',
  refreshControl,
  onEndReached,
  children,
  ...headerProps
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const phoneCoverHeight = hasShortCover ? SHORT_COVER_HEIGHT + insets.top : PHONE_COVER_HEIGHT;
  const coverHeight = useIsDesktop() ? DESKTOP_COVER_HEIGHT : phoneCoverHeight;
  const coverEndOffset = coverHeight - radius.sheet - HEADER_HEIGHT - insets.top;
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);

  function trackScroll({contentOffset, contentSize, layoutMeasurement}: NativeScrollEvent) {
    setIsCoverVisible(contentOffset.y < coverEndOffset);
    if (contentOffset.y + 2 * layoutMeasurement.height >= contentSize.height) {
      onEndReached?.();
    }
  }

  return (
    <ContentWidthContext value={width}>
      <View style={styles.screen}>
        {isFocused && isCoverVisible && <StatusBar barStyle="light-content" />}
        <CoverHeader {...headerProps} isSolid={!isCoverVisible} />
        <ScrollView
          refreshControl={refreshControl}
          scrollEventThrottle={16}
          onScroll={event => trackScroll(event.nativeEvent)}
        >
          {cover ? (
            <CoverArtwork {...cover} height={coverHeight} />
          ) : (
            <Skeleton height={coverHeight} borderRadius={0} />
          )}
          <View style={[styles.body, sideInsets]}>
            <ScreenContent style={[styles.content, {paddingBottom}]}>{children}</ScreenContent>
          </View>
        </ScrollView>
        <View style={sideInsets}>{footer}</View>
      </View>
    </ContentWidthContext>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    body: {
      marginTop: -radius.sheet,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.background,
    },
    content: {gap: spacing.md, paddingTop: spacing.screen},
  }),
);
