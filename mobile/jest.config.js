const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

const phone = ({ watchPlugins: _, ...preset }) => ({
  ...preset,
  roots: ['<rootDir>/src', '<rootDir>/test/app'],
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup', '<rootDir>/test/phone.js'],
  moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|country-to-currency|thumbhash|'),
  ),
});

/** What a release is made of: the native projects, the bundles and the web's twins. */
const release = { displayName: 'release', roots: ['<rootDir>/test/release'], transform: {} };

module.exports = {
  projects: [phone(getIOSPreset()), phone(getAndroidPreset()), release],
  // With a cold cache, a test also waits while the screens that it opens are compiled.
  testTimeout: 600_000,
};
