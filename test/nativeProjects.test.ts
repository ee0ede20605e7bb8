import { readFileSync } from 'node:fs';
import { name as appName } from '../app.json';
import { darkPalette, lightPalette } from '../src/theme/palettes';

const readText = path => readFileSync(path, 'utf8');
const listUsageKeys = path =>
  readText(path)
    .match(/NS\w+UsageDescription/g)
    .sort();

test.each(['en', 'zh-Hans'])('every iOS usage description has a text in %s', language => {
  expect(listUsageKeys(`ios/Campanile/${language}.lproj/InfoPlist.strings`)).toEqual(
    listUsageKeys('ios/Campanile/Info.plist'),
  );
});

test.each(['ios/Campanile/SceneDelegate.swift', 'android/app/src/main/java/app/campanile/MainActivity.kt'])(
  '%s starts the component that index.js registers',
  path => {
    expect(readText(path)).toContain(`"${appName}"`);
  },
);

test.each([
  ['values', lightPalette],
  ['values-night', darkPalette],
])("Android's launch screen in %s has the theme's background", (directory, palette) => {
  expect(readText(`android/app/src/main/res/${directory}/colors.xml`)).toContain(
    `<color name="background">${palette.background}</color>`,
  );
});
