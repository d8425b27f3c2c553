import { describeLiveSets, namesIn } from '../../helpers/league/index.js';
import { replayMatch } from '../../helpers/scoring/index.js';
import { formatScore } from '../../helpers/text/index.js';
import useLeague from '../../hooks/useLeague.js';
import Caption from './Caption.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';

/** Two players who have no result yet, with the score if their `match` is live. */
export default function PairingRow({ pairing, match, detail, ...rowProps }) {
	const nameOf = useLeague(namesIn);

	return (
		<Row
			title={
				<>
					<Text variant="strong">{nameOf(pairing.playerAId)}</Text> <Caption>vs</Caption>{' '}
					<Text variant="strong">{nameOf(pairing.playerBId)}</Text>
				</>
			}
			detail={match ? describeLiveSets(match) : detail}
			highlighted={Boolean(match)}
			right={
				match && (
					<Text variant="display" tone="ball">
						{formatScore(replayMatch(match).score)}
					</Text>
				)
			}
			{...rowProps}
		/>
	);
}
