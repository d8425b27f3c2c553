import { useNavigation } from '@react-navigation/native';
import IconButton from './IconButton.jsx';

export default function BackButton() {
	const navigation = useNavigation();
	return (
		<IconButton icon="arrow-back" label="Back" tone="ball" onPress={() => navigation.goBack()} />
	);
}
