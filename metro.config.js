const { readFileSync } = require('node:fs');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const tsx = require('tsx/cjs/api');

const { chosenSettingsFile, moduleAliases } = tsx.require('./scripts/lib/settings.ts', __filename);

const aliases = moduleAliases(chosenSettingsFile());
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
const { blockList, resolveRequest } = config.resolver;

config.resolver.resolveRequest = (context, name, platform) =>
  resolveRequest(context, aliases[name] ?? name, platform);

// Local data and test traces change all the time, and are no part of the app.
config.resolver.blockList = [
  blockList,
  /[\\/]\.akoma[\\/][^\\/]+[\\/](?!settings\.json$)/,
  /[\\/]test-results[\\/]/,
].flat();

// Both files shape the compiled code, and Metro's cache does not notice when they change.
config.cacheVersion = ['./babel.config.js', './app.json']
  .map((file) => readFileSync(require.resolve(file), 'utf8'))
  .join();

module.exports = config;
