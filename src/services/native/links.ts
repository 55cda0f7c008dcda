import {Linking, Platform} from 'react-native';
import type {Links, MapTarget} from '../types';

function buildAppleMapsUrl({lat, lng, label, query}: MapTarget): string {
  return query
    ? `https://maps.apple.com/?q=${encodeURIComponent(query)}&sll=${lat},${lng}`
    : `https://maps.apple.com/?q=${encodeURIComponent(label)}&ll=${lat},${lng}`;
}

function buildGeoUrl({lat, lng, label, query}: MapTarget): string {
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const pin = `${lat},${lng}(${encodeURIComponent(label.replace(/[()]/g, ''))})`;
  return `geo:${lat},${lng}?q=${query ? encodeURIComponent(query) : pin}`;
}

async function openUrl(url: string) {
  await Linking.openURL(url);
}

export const links: Links = {
  openUrl,
  openMap: target =>
    openUrl(Platform.OS === 'ios' ? buildAppleMapsUrl(target) : buildGeoUrl(target)),
  // The system browser saves the file or hands it to the app for its type.
  downloadUrl: openUrl,
};
