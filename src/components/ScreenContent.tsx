import {View, type ViewProps} from 'react-native';
import {useContentStyle} from './useContentStyle';

/** The content column for a part of a Screen that does not scroll. */
export function ScreenContent({style, ...viewProps}: ViewProps) {
  const contentStyle = useContentStyle();

  return <View {...viewProps} style={[contentStyle, style]} />;
}
