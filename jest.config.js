import expoPreset from 'jest-expo/jest-preset.js';

const sharedSetup = ['<rootDir>/test/setup/failOnConsoleError.js', '<rootDir>/test/setup/seed.js'];

export default {
	// The first screen test of a cold run waits for React Native to be compiled.
	testTimeout: 120_000,
	projects: [
		{
			displayName: 'rules',
			testMatch: ['<rootDir>/helpers/**/*.test.js', '<rootDir>/test/faults/*.test.js'],
			transform: expoPreset.transform,
			setupFilesAfterEnv: sharedSetup,
		},
		{
			displayName: 'screens',
			preset: 'jest-expo',
			resolver: 'react-native-worklets/jest/resolver.js',
			testMatch: ['<rootDir>/test/screens/*.test.jsx'],
			setupFilesAfterEnv: [...sharedSetup, '<rootDir>/test/setup/nativeModules.js'],
		},
	],
};
