const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(
  ...['app', 'assets', 'dev', 'node_modules', 'src', 'test'].map((name) =>
    path.join(__dirname, '../..', name),
  ),
);

module.exports = config;
