import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/index.js';
import UnderlinedTabs from '../Common/UnderlinedTabs.jsx';
import Bracket from './Bracket.jsx';
import Champion from './Champion.jsx';
import Fixtures from './Fixtures.jsx';
import Hill from './Hill.jsx';
import Standings from './Standings.jsx';
import UpNext from './UpNext.jsx';

const VIEWS = { Fixtures, Standings, Bracket, Hill, 'Up next': UpNext };

const TABS = {
	round_robin: ['Fixtures', 'Standings', 'Up next'],
	knockout: ['Bracket', 'Up next'],
	king_of_hill: ['Hill'],
};

/** The views of the tournament's format. A finished one opens on its outcome. */
export default function TournamentTabs({ tournament }) {
	const isFinished = tournament.status === 'finished';
	const tabs = TABS[tournament.format].filter((name) => !isFinished || name !== 'Up next');
	const [tab, setTab] = useState(isFinished ? tabs.at(-1) : tabs[0]);
	const Current = VIEWS[tab];

	return (
		<>
			<View style={layout.column}>
				{isFinished && <Champion tournament={tournament} />}
				{tabs.length > 1 && <UnderlinedTabs tabs={tabs} current={tab} onChange={setTab} />}
			</View>
			<Current tournament={tournament} />
		</>
	);
}
