// Renders the launcher, notification and launch screen images from src/assets/logo.svg.
const { mkdirSync, readFileSync } = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');

// sharp is a dependency of the server.
const sharp = createRequire(path.resolve('server/package.json'))('sharp');

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Campanile/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LOGO_SIZE = 108;

const logo = readFileSync('src/assets/logo.svg', 'utf8');
const squareLogo = logo.replace(/ rx="\d+"/, '');
const roundLogo = logo.replace(/ rx="\d+"/, ` rx="${LOGO_SIZE / 2}"`);
const foreground = logo.replace(/<rect[^>]*>/, '');
const background = squareLogo.replace(/<(path|circle)[^>]*>/g, '');

/** Each image's canvas, and the logo's size within it, in dp. */
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', svg: logo, canvasSize: 48, logoSize: 44 },
  { type: 'mipmap', name: 'ic_launcher_round', svg: roundLogo, canvasSize: 48, logoSize: 44 },
  // A launcher shows the central 72 dp of an adaptive icon, and masks all but 66 dp.
  { type: 'mipmap', name: 'ic_launcher_foreground', svg: foreground, canvasSize: 108, logoSize: 66 },
  { type: 'mipmap', name: 'ic_launcher_background', svg: background, canvasSize: 108, logoSize: 108 },
  // The foreground fills less than three quarters of the logo's height.
  { type: 'drawable', name: 'ic_notification', svg: foreground, canvasSize: 24, logoSize: 30 },
  { type: 'drawable', name: 'launch_logo', svg: logo, canvasSize: 288, logoSize: 108 },
];

function renderImage(svg, pixelSize, canvasToLogoRatio = 1) {
  const extent = LOGO_SIZE * canvasToLogoRatio;
  const origin = (LOGO_SIZE - extent) / 2;
  const viewport = `width="${pixelSize}" height="${pixelSize}" viewBox="${origin} ${origin} ${extent} ${extent}"`;
  return sharp(Buffer.from(svg.replace(/viewBox="[^"]*"/, viewport)));
}

function saveImage(image, filePath) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  return image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function generateIcons() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const { type, name, svg, canvasSize, logoSize } of ANDROID_IMAGES) {
      const image = renderImage(svg, canvasSize * scale, canvasSize / logoSize);
      await saveImage(image, `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`);
    }
  }
  // The App Store refuses an icon with an alpha channel.
  await saveImage(renderImage(squareLogo, 1024).removeAlpha(), `${IOS_ASSETS}/AppIcon.appiconset/icon.png`);
  for (const scale of [2, 3]) {
    await saveImage(
      renderImage(logo, LOGO_SIZE * scale),
      `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`,
    );
  }
}

void generateIcons();
