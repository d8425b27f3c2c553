/** The production web exports that `npm run export:web` makes. */
export const SITES = {
	release: { folder: 'dist/web', port: 4871 },
	dev: { folder: 'dev/dist', port: 4872 },
};

export const urlOf = ({ port }) => `http://127.0.0.1:${port}`;
