import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// In each list, a folder may import only from those after it.
const LAYERS = ['pages', 'components', 'hooks', 'context', 'theme', 'helpers'];
const TOPICS = [
	'sharing',
	'watch',
	'billing',
	'storage',
	'league',
	'tournaments',
	'players',
	'ratings',
	'scoring',
	'drawing',
	'text',
	'common',
];

const ROOTS = ['index.js', 'App.js', 'WatchApp.js'];
const TOOLING = ['dev', 'test', 'bench', 'scripts'];

const downwardsOnly = (folders) =>
	folders.slice(1).map((target, index) => ({ target, from: folders.slice(0, index + 1) }));

export default defineConfig([
	globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
	expo,
	{
		rules: {
			curly: ['error', 'multi-line'],
			eqeqeq: 'error',
			'no-shadow': 'error',
			'no-unused-vars': ['error', { ignoreRestSiblings: true }],
			'prefer-const': 'error',
			'import/extensions': ['error', 'ignorePackages'],
			'import/no-cycle': ['error', { ignoreExternal: true }],
		},
	},
	{
		files: [...ROOTS, ...LAYERS.map((layer) => `${layer}/**/*.{js,jsx}`)],
		ignores: ['**/__tests__/**'],
		rules: {
			'no-console': 'error',
			'no-restricted-globals': [
				'error',
				'window',
				'document',
				'navigator',
				'location',
				'history',
				'localStorage',
				'fetch',
			],
			'import/no-restricted-paths': [
				'error',
				{
					zones: [
						{ target: [...ROOTS, ...LAYERS], from: TOOLING },
						{ target: LAYERS, from: ROOTS },
						...downwardsOnly(LAYERS),
						...downwardsOnly(TOPICS.map((topic) => `helpers/${topic}`)),
						{ target: 'components/Common', from: 'components', except: ['./Common'] },
					],
				},
			],
		},
	},
	{
		files: ['helpers/**/*.js'],
		rules: { 'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*'] }] },
	},
	{
		files: [
			'**/__tests__/**/*.js',
			'test/screens/**/*.{js,jsx}',
			'test/setup/**/*.js',
			'test/faults/**/*.js',
		],
		languageOptions: { globals: globals.jest },
	},
	{
		files: ['**/*.cjs', 'scripts/**/*.js', 'bench/**/*.js'],
		languageOptions: { globals: globals.node },
	},
]);
