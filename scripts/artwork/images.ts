import {palettes} from '../../src/theme/palettes';
import {
  drawLinkPreview,
  drawMaskableIcon,
  drawMonochromeIcon,
  drawRoundedIcon,
  drawSquareIcon,
} from './drawings';

interface Image {
  path: string;
  svg: string;
  width: number;
  /** Defaults to `width`. */
  height?: number;
  /** Omits the alpha channel, which App Store Connect refuses in an app icon. */
  isOpaque?: boolean;
}

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_ASSET_DIRECTORY = 'ios/Korak/Images.xcassets';
const LAUNCH_LOGO_SIZE = 96;

// Sizes are in dp. Android may crop an adaptive icon to a circle of 66 dp, and a splash icon to
// one of 192 dp.
const androidResources = [
  {type: 'mipmap', name: 'ic_launcher', size: 48, svg: drawRoundedIcon(44 / 48)},
  {type: 'mipmap', name: 'ic_launcher_round', size: 48, svg: drawMaskableIcon(32 / 48, '50%')},
  {type: 'mipmap', name: 'ic_launcher_foreground', size: 108, svg: drawRoundedIcon(48 / 108)},
  {type: 'mipmap', name: 'ic_launcher_monochrome', size: 108, svg: drawMonochromeIcon(44 / 108)},
  {type: 'drawable', name: 'ic_notification', size: 24, svg: drawMonochromeIcon(22 / 24)},
  {type: 'drawable', name: 'launch_logo', size: 288, svg: drawRoundedIcon(LAUNCH_LOGO_SIZE / 288)},
];

const androidImages = Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
  androidResources.map(({type, name, size, svg}) => ({
    path: `android/app/src/main/res/${type}-${density}/${name}.png`,
    svg,
    width: size * scale,
  })),
);

const iosImages = [
  {
    path: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    svg: drawSquareIcon(),
    width: 1024,
    isOpaque: true,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    svg: drawRoundedIcon(),
    width: LAUNCH_LOGO_SIZE * scale,
  })),
];

const webIcons = [
  {path: 'web/public/favicon.png', svg: drawRoundedIcon(), width: 96},
  {path: 'web/public/apple-touch-icon.png', svg: drawSquareIcon(), width: 180, isOpaque: true},
  {path: 'web/public/icon-192.png', svg: drawRoundedIcon(), width: 192},
  {path: 'web/public/icon-512.png', svg: drawRoundedIcon(), width: 512},
  {path: 'web/public/icon-maskable.png', svg: drawMaskableIcon(0.5625), width: 512, isOpaque: true},
];

const linkPreviews = Object.entries(palettes).map(([family, palette]) => ({
  path: `web/public/previews/${family}.png`,
  svg: drawLinkPreview(family, palette),
  width: 1200,
  height: 630,
  isOpaque: true,
}));

export const images: Image[] = [...androidImages, ...iosImages, ...webIcons, ...linkPreviews];
