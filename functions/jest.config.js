// Apart from the ports of `npm run dev`, so that both can run at once.
process.env.EXPO_PUBLIC_PORT_OFFSET = String(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0) + 20);

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/functions'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  // Expo's Babel preset reads EXPO_PUBLIC_ variables through this ES module.
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
  testEnvironment: 'node',
  testTimeout: 60_000,
  restoreMocks: true,
  globalSetup: '<rootDir>/functions/test/support/globalSetup.ts',
  globalTeardown: '<rootDir>/functions/test/support/globalTeardown.ts',
};
