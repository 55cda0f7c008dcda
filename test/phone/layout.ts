import {StyleSheet} from 'react-native';

export function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

/** Jest computes no layout, so the padding of the enclosing views stands for a distance. */
export function sumAncestorPadding(element, property: 'paddingTop' | 'paddingBottom'): number {
  return listAncestors(element)
    .filter(ancestor => typeof ancestor.type === 'string')
    .flatMap(({props}) => [props.style, props.contentContainerStyle])
    .reduce((sum, style) => sum + (StyleSheet.flatten(style)?.[property] ?? 0), 0);
}
