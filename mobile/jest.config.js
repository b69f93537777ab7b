const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

const project = ({ watchPlugins: _, ...preset }) => ({
  ...preset,
  roots: ['<rootDir>/src'],
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup', '<rootDir>/test/phone.js'],
  moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
  ),
});

module.exports = { projects: [project(getIOSPreset()), project(getAndroidPreset())], testTimeout: 60_000 };
