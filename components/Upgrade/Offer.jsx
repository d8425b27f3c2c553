import { StyleSheet, View } from 'react-native';
import { FREE_PLAYERS, FREE_TOURNAMENTS } from '../../helpers/league/index.js';
import { colors, layout, space } from '../../theme/index.js';
import Caption from '../Common/Caption.jsx';
import Icon from '../Common/Icon.jsx';
import Row from '../Common/Row.jsx';
import Text from '../Common/Text.jsx';

const BENEFITS = [
	{ icon: 'infinite-outline', text: 'Unlimited tournaments' },
	{ icon: 'people-outline', text: 'Unlimited players in each tournament' },
	{ icon: 'trophy-outline', text: 'Knockout and king of the hill' },
	{ icon: 'gift-outline', text: 'Later full-version updates at no extra cost' },
];

/** What the purchase gives. `reason` is the free limit that led here, if one did. */
export default function Offer({ reason }) {
	return (
		<View style={styles.offer}>
			{reason && (
				<Row
					highlighted
					left={<Icon name="lock-closed-outline" color={colors.ball} />}
					title={reason}
				/>
			)}
			<View style={styles.titles}>
				<Text role="heading" aria-level={2} variant="display">
					The full version
				</Text>
				<Text tone="quiet">A one-time purchase, not a subscription.</Text>
			</View>
			{BENEFITS.map(({ icon, text }) => (
				<View key={text} style={layout.row}>
					<Icon name={icon} size={24} color={colors.ball} />
					<Text style={layout.fill}>{text}</Text>
				</View>
			))}
			<Caption>
				{`Casual matches are always free, and so are ${FREE_TOURNAMENTS} round robins of ${FREE_PLAYERS} players.`}
			</Caption>
		</View>
	);
}

const styles = StyleSheet.create({
	offer: { gap: space.page, paddingTop: 8 },
	titles: { gap: 4 },
});
