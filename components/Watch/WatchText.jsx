import Text from '../Common/Text.jsx';

export default function WatchText({ size, style, ...props }) {
	return (
		<Text
			variant="strong"
			centered
			allowFontScaling={false}
			style={[{ fontSize: size }, style]}
			{...props}
		/>
	);
}
