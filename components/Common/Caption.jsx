import Text from './Text.jsx';

export default function Caption(props) {
	return <Text variant="caption" tone="quiet" {...props} />;
}
