import { RULE_CHOICES } from '../../helpers/scoring/index.js';
import OptionRow from './OptionRow.jsx';

const LABELS = {
	pointsToWin: 'Points',
	winByTwo: 'Win by 2',
	bestOf: 'Best of',
	serveInterval: 'Serve every',
};

const SWITCH_LABELS = { true: 'On', false: 'Off' };

export default function RulesPicker({ rules, onChange }) {
	return Object.entries(RULE_CHOICES).map(([rule, choices]) => (
		<OptionRow
			key={rule}
			label={LABELS[rule]}
			options={choices.map((value) => ({ value, label: SWITCH_LABELS[value] ?? String(value) }))}
			value={rules[rule]}
			onChange={(value) => onChange({ ...rules, [rule]: value })}
		/>
	));
}
