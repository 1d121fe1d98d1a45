const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { printPdf } = require('./server/printPdf');

const config = getDefaultConfig(__dirname);

// The app itself lives one folder up.
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  printPdf(request, response, () => metro(request, response, next));

module.exports = config;
