// Bundles and serves the browser preview. Its one substitution is React Native's renderer.
const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const ICON_FONT_PATH = require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');

function servePreviewPage(metroMiddleware) {
  return (request, response, next) => {
    if (request.url === '/Ionicons.ttf') return fs.createReadStream(ICON_FONT_PATH).pipe(response);
    if (!request.headers.accept?.includes('text/html')) return metroMiddleware(request, response, next);
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    return fs.createReadStream(path.join(__dirname, 'preview/index.html')).pipe(response);
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: { enhanceMiddleware: servePreviewPage },
});
