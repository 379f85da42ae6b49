const { readdirSync } = require('node:fs')
const { dirname, join } = require('node:path')

const STAND_INS = join(__dirname, 'test/support/standIns')
const ICONS = join(dirname(require.resolve('lucide-react-native')), 'icons')

/** Each file there takes the place of the native package that it is named after. */
const standIns = readdirSync(STAND_INS, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => [`^${file.replace(/\.tsx?$/, '').replace('\\', '/')}$`, join(STAND_INS, file)])

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/test/support/environment.mjs',
  setupFilesAfterEnv: [
    '<rootDir>/test/support/hermesIntl.ts',
    '<rootDir>/test/support/network.ts',
    '<rootDir>/test/support/safeArea.ts',
    '<rootDir>/test/support/modal.ts',
  ],
  moduleNameMapper: { ...Object.fromEntries(standIns), '^lucide-react-native/icons/(.*)$': `${ICONS}/$1.js` },
})

// Jest's workers inherit this, and test/support/environment.mjs uses it.
process.env.NODE_OPTIONS = `--expose-gc ${process.env.NODE_OPTIONS ?? ''}`

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 }
