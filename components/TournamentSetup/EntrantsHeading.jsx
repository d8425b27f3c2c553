import { StyleSheet, View } from 'react-native';
import Button from '../Common/Button.jsx';
import Heading from '../Common/Heading.jsx';

export default function EntrantsHeading({ count, everyone, onPick }) {
	const hasEveryone = count === everyone.length;

	return (
		<View style={styles.heading}>
			<Heading>{count > 0 ? `Players · ${count}` : 'Players'}</Heading>
			{everyone.length > 0 && (
				<Button
					kind="plain"
					label={hasEveryone ? 'Select none' : 'Select all'}
					onPress={() => onPick(hasEveryone ? [] : everyone.map(({ id }) => id))}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	heading: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		marginTop: 6,
	},
});
