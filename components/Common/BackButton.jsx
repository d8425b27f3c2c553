import { useNavigation } from '@react-navigation/native';
import IconButton from './IconButton.jsx';

export default function BackButton() {
	const navigation = useNavigation();
	// A screen on its way out still takes taps, and a second one would close the next screen too.
	const goBack = () => navigation.isFocused() && navigation.goBack();
	return <IconButton icon="arrow-back" label="Back" tone="ball" onPress={goBack} />;
}
