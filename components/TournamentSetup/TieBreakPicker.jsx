import { TIE_BREAKS } from '../../helpers/tournaments/index.js';
import Caption from '../Common/Caption.jsx';
import OptionRow from '../Common/OptionRow.jsx';

const OPTIONS = Object.entries(TIE_BREAKS).map(([value, { label }]) => ({ value, label }));

const EXPLANATIONS = {
	standard: 'Wins, then the results between tied players, set difference and point difference.',
	ittf: 'A win earns 2 points and a played loss 1. Between tied players only their own matches count: points, set ratio, then point ratio.',
};

export default function TieBreakPicker({ tieBreak, onChange }) {
	return (
		<>
			<OptionRow label="Tie-breaks" options={OPTIONS} value={tieBreak} onChange={onChange} />
			<Caption>{EXPLANATIONS[tieBreak]}</Caption>
		</>
	);
}
