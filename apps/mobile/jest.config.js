/** Libraries that ship only ES modules or untranspiled source. */
const untranspiled = [
  '(@|jest-)?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@formatjs',
  '@shopify',
  'supercluster',
  'kdbush',
  'tinybase',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/config'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`, '/@react-native/babel-preset/'],
  setupFiles: ['<rootDir>/test/hermes.ts'],
  clearMocks: true,
});

module.exports = {
  projects: [project('android'), project('ios')],
  testTimeout: 120_000,
  // The default leaves a core idle, which on a small machine is half of them.
  maxWorkers: '100%',
};
