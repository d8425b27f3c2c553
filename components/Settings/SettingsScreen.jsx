import { StyleSheet, View } from 'react-native';
import appConfig from '../../app.json';
import { changeSettings, deleteAllData, hasFullVersion } from '../../helpers/league/index.js';
import useApply from '../../hooks/useApply.js';
import useDialog from '../../hooks/useDialog.js';
import useGoTo from '../../hooks/useGoTo.js';
import useLeague from '../../hooks/useLeague.js';
import useWatchStatus from '../../hooks/useWatchStatus.js';
import { space } from '../../theme/index.js';
import Button from '../Common/Button.jsx';
import Caption from '../Common/Caption.jsx';
import Heading from '../Common/Heading.jsx';
import Icon from '../Common/Icon.jsx';
import Page from '../Common/Page.jsx';
import Row from '../Common/Row.jsx';
import RulesPicker from '../Common/RulesPicker.jsx';
import Screen from '../Common/Screen.jsx';
import SwitchRow from './SwitchRow.jsx';

const WATCH_STATUS = {
	unpaired: { title: 'No watch is paired' },
	connected: { title: 'Watch connected', detail: 'It scores the match last opened here.' },
	unreachable: {
		title: 'Watch not connected',
		detail: 'It is paired, and reconnects when in range.',
	},
};

export default function SettingsScreen() {
	const apply = useApply();
	const dialog = useDialog();
	const goTo = useGoTo();
	const watchStatus = useWatchStatus();
	const isFull = useLeague(hasFullVersion);
	const { defaultRules, keepAwake, swapAtEndChange } = useLeague((league) => league.settings);

	const setter = (name) => (value) => apply(changeSettings, { settings: { [name]: value } });

	const askToDeleteAll = () =>
		dialog.confirm({
			title: 'Delete all data?',
			message:
				'Every player, match, tournament and setting is erased for good. A purchase of the full version and the count of tournaments created are kept.',
			action: 'Delete',
			onConfirm: () => apply(deleteAllData),
		});

	return (
		<Screen title="Settings">
			<Page>
				<Heading>Default rules</Heading>
				<RulesPicker rules={defaultRules} onChange={setter('defaultRules')} />

				<Heading>Scoreboard</Heading>
				<SwitchRow
					title="Keep screen awake"
					detail="While the scoreboard is showing"
					value={keepAwake}
					onChange={setter('keepAwake')}
				/>
				<SwitchRow
					title="Swap sides automatically"
					detail="At each change of ends"
					value={swapAtEndChange}
					onChange={setter('swapAtEndChange')}
				/>

				<Heading>Watch</Heading>
				<Row left={<Icon name="watch-outline" size={24} />} {...WATCH_STATUS[watchStatus]} />

				<Heading>Full version</Heading>
				<Row
					left={<Icon name={isFull ? 'checkmark-circle-outline' : 'lock-open-outline'} size={24} />}
					title="Upgrade"
					detail={isFull ? 'Full version active' : 'All formats and no limits, for one payment'}
					right={<Icon name="chevron-forward" />}
					onPress={() => goTo.upgrade()}
				/>

				<Heading>Your data</Heading>
				<View style={styles.data}>
					<Caption>All data stays on this device. There are no accounts, ads or tracking.</Caption>
					<Button kind="danger" label="Delete all data" onPress={askToDeleteAll} />
					<Caption centered>{`Edgeball ${appConfig.expo.version}`}</Caption>
				</View>
			</Page>
		</Screen>
	);
}

const styles = StyleSheet.create({
	data: { gap: space.page },
});
