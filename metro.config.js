const { execFileSync } = require('node:child_process');

const { getDefaultConfig } = require('expo/metro-config');

// Gradle and Xcode start the bundler themselves, and must not ship an out-of-date engine.
execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildAssets.ts'], { cwd: __dirname });

module.exports = getDefaultConfig(__dirname);
