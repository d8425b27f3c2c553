const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, which a busy league fills in about ten years. */
module.exports = (config) =>
	withGradleProperties(config, (mod) => {
		const others = mod.modResults.filter((property) => property.key !== key);
		return { ...mod, modResults: [...others, { type: 'property', key, value: '512' }] };
	});
