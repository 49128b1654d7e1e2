module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
};
