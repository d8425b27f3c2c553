// Checks the phone bundles in dist/phones, and the native settings that the app's config makes.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const FOLDER = 'dist/phones';
const MAX_ANDROID_BYTES = 4_200_000;

const readJson = (path) => JSON.parse(readFileSync(`${FOLDER}/${path}`, 'utf8'));

for (const platform of ['ios', 'android']) {
	const { bundle } = readJson('metadata.json').fileMetadata[platform];
	const ownFiles = readJson(`${bundle}.map`).sources.filter(
		(source) => !source.includes('node_modules/'),
	);
	assert.ok(
		ownFiles.some((file) => file.endsWith('App.js')),
		`The ${platform} source map lists no app source`,
	);
	assert.deepEqual(
		ownFiles.filter((file) => /(^|\/)(dev|test|bench|__tests__)\//.test(file)),
		[],
	);

	const { size } = statSync(`${FOLDER}/${bundle}`);
	console.log(
		`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, with nothing from dev/ or test/`,
	);
	if (platform === 'android') {
		assert.ok(size < MAX_ANDROID_BYTES, 'The Android bytecode is over 4.2 MB');
	}
}

const { android, ios } = JSON.parse(execSync('npx expo config --type introspect --json'))._internal
	.modResults;
const { application, 'uses-permission': permissions } = android.manifest.manifest;
const requested = permissions
	.filter(({ $ }) => $['tools:node'] !== 'remove')
	.map(({ $ }) => $['android:name']);
const launchTheme = android.styles.resources.style.find(
	({ $ }) => $.name === 'Theme.App.SplashScreen',
);

assert.equal(application[0].$['android:allowBackup'], 'false');
assert.deepEqual(requested, ['android.permission.INTERNET']);
assert.ok(
	android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value > 6,
);
assert.equal(launchTheme.item[0]._, '@color/activityBackground');
assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Dark');
console.log(
	'native settings: no cloud backup, no unused permissions, raised storage cap, dark launch',
);
