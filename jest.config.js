const {compilerOptions} = require('./tsconfig.json')

const aliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [directory]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    directory.replace('.', '<rootDir>').replace('*', '$1')
  ])
)

const ES_MODULES = 'uuid|immer|d3-|internmap'
const NATIVE_MODULES = 'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@kingstinct'

const onNode = {
  testEnvironment: 'node',
  moduleNameMapper: aliases,
  transform: {'\\.m?[jt]sx?$': 'babel-jest', '\\.(wav|ttf|png)$': '<rootDir>/test/assetAsName.js'},
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
  // Global look-ups are slow inside Jest's sandbox, and the analysis leans on Math.
  sandboxInjectedGlobals: ['Math']
}

// A phone test runs once per platform, unless it is named *.ios.phone.test or *.android.phone.test.
const createPhoneProject = (platform, otherPlatform) => ({
  displayName: 'phone',
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/*.phone.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.phone\\.test`],
  moduleNameMapper: aliases,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest', '\\.wav$': '<rootDir>/test/assetAsName.js'},
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULES}|${NATIVE_MODULES}|@?firebase)`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/'
  ],
  sandboxInjectedGlobals: ['Math']
})

module.exports = {
  // With a cold cache, the release entry test also compiles the whole app.
  testTimeout: 300_000,
  projects: [
    {
      ...onNode,
      displayName: 'logic',
      testMatch: ['**/__tests__/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.(phone|server)\\.test']
    },
    {...onNode, displayName: 'server', testMatch: ['**/__tests__/*.server.test.ts']},
    createPhoneProject('ios', 'android'),
    createPhoneProject('android', 'ios')
  ]
}
