const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { BUILD_VARIABLE_NAMES } = require('./buildVariables');

const environmentFile = path.join(__dirname, '.env');
if (existsSync(environmentFile)) {
  process.loadEnvFile(environmentFile);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the build variables, so a changed value must invalidate the transform cache.
  cacheVersion: JSON.stringify(BUILD_VARIABLE_NAMES.map(name => process.env[name])),
  resolver: {
    blockList: ['server', '.cache'].map(
      name => new RegExp(`^${path.join(__dirname, name, path.sep).replace(/\W/g, '\\$&')}`),
    ),
  },
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && !process.env.API_BASE_URL?.startsWith('https://')) {
        throw new Error('A release bundle needs API_BASE_URL set to an HTTPS URL');
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
