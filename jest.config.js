// A zone with daylight saving time, behind UTC, so that a date that passes through UTC fails a test.
process.env.TZ = 'America/New_York';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^three$': '<rootDir>/node_modules/three/build/three.module.js',
};

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'lucide-react-native',
  'standard-navigation',
  'three',
  'uuid',
  'victory',
];

const sharedConfig = {
  moduleNameMapper,
  roots: ['src', 'dev', 'test'].map(directory => `<rootDir>/${directory}`),
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
};

/** `*.test.tsx` files render components and run once for each platform. */
function createComponentProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.ts'],
    transform: {
      '\\.mjs$': transform['\\.[jt]sx?$'],
      '\\.glb$': require.resolve('jest-expo/src/preset/assetFileTransformer.js'),
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    // `*.test.ts` files import no UI, so they run in plain Node.
    { ...sharedConfig, displayName: 'unit', testMatch: ['**/*.test.ts'] },
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
