import type {Links, MapTarget} from '../../src/services/types';

function buildMapUrl({lat, lng, query}: MapTarget): string {
  return query
    ? `https://www.google.com/maps/search/${encodeURIComponent(query)}/@${lat},${lng},14z`
    : `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
}

async function openUrl(url: string) {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export const links: Links = {
  openUrl,
  openMap: target => openUrl(buildMapUrl(target)),
  async downloadUrl(url) {
    const anchor = document.createElement('a');
    anchor.href = url;
    // An empty value keeps the file name of the Content-Disposition header.
    anchor.download = '';
    anchor.click();
  },
};
