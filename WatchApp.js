import { useMemo, useSyncExternalStore } from 'react';
import WatchScoring from './components/Watch/WatchScoring.jsx';
import { createPhoneLink } from './helpers/watch/createPhoneLink.js';

/** The watch's root. It knows its transport and the last snapshot: no rules, no storage. */
export default function WatchApp({ transport }) {
	const link = useMemo(() => createPhoneLink(transport), [transport]);
	const view = useSyncExternalStore(link.connect, link.getView);

	return <WatchScoring {...view} onPoint={link.point} onUndo={link.undo} />;
}
