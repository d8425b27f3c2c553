import { useEffect, useState } from 'react';
import { EMPTY_LEAGUE } from '../../helpers/league/index.js';
import { openLeague, replaceLeague } from '../../helpers/storage/index.js';
import DialogHost from './DialogHost.jsx';
import UnreadableData from './UnreadableData.jsx';

const outcomeOf = (opening) =>
	opening.then(
		(store) => ({ store }),
		(error) => ({ error }),
	);

/** Opens the stored league and hands its store to `children`, or says why it can't. */
export default function LeagueGate({ storage, children }) {
	const [{ store, error }, setOutcome] = useState({});

	useEffect(() => {
		outcomeOf(openLeague(storage)).then(setOutcome);
	}, [storage]);

	async function openAfter(preparation) {
		setOutcome({});
		setOutcome(await outcomeOf(preparation.then(() => openLeague(storage))));
	}

	if (store) return children(store);
	if (!error) return null;
	return (
		<DialogHost>
			<UnreadableData
				error={error}
				onRetry={() => openAfter(Promise.resolve())}
				onStartAfresh={() => openAfter(replaceLeague(storage, EMPTY_LEAGUE))}
			/>
		</DialogHost>
	);
}
