import { hasFullVersion } from '../../helpers/league/index.js';
import useLeague from '../../hooks/useLeague.js';
import Button from '../Common/Button.jsx';
import EmptyState from '../Common/EmptyState.jsx';
import Page from '../Common/Page.jsx';
import Screen from '../Common/Screen.jsx';
import Checkout from './Checkout.jsx';
import Offer from './Offer.jsx';

export default function UpgradeScreen({ navigation, route }) {
	const isFull = useLeague(hasFullVersion);

	return (
		<Screen
			title="Upgrade"
			footer={
				isFull ? (
					<Button kind="primary" label="Continue" onPress={() => navigation.goBack()} />
				) : (
					<Checkout />
				)
			}
		>
			<Page>
				{isFull ? (
					<EmptyState
						icon="checkmark"
						title="Full version active"
						hint="Thank you. Every format is open, with no limit on tournaments or players."
					/>
				) : (
					<Offer reason={route.params.reason} />
				)}
			</Page>
		</Screen>
	);
}
