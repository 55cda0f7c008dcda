import {Image, StyleSheet} from 'react-native';

/** Covers its parent, whose own content shows while the photo loads, or if it cannot be loaded. */
export function PhotoLayer({url}: {url?: string | null}) {
  if (!url) {
    return null;
  }
  return (
    <Image
      source={{uri: url}}
      resizeMode="cover"
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}
