import root from '../app.json';

// Only what a browser or Expo Go uses: the rest of the root's config is for native builds.
const { name, slug, version, platforms, orientation, ios, web } = root.expo;

export default ({ projectRoot }) => ({
	name,
	slug,
	version,
	platforms,
	orientation,
	ios,
	web: { ...web, favicon: `${projectRoot}/../${web.favicon}` },
});
