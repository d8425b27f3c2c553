import { FlatList, SectionList, StyleSheet } from 'react-native';
import { layout, space } from '../../theme/index.js';
import Heading from './Heading.jsx';

const renderHeading = ({ section }) => (section.title ? <Heading>{section.title}</Heading> : null);

/** A virtualised list in the page's column, of `data` or of `sections`. Empty sections are left out. */
export default function List({ sections, header, footer, empty, contentStyle, ...props }) {
	const shared = {
		ListHeaderComponent: header || null,
		ListFooterComponent: footer || null,
		ListEmptyComponent: empty || null,
		contentContainerStyle: [layout.column, styles.content, contentStyle],
		keyboardShouldPersistTaps: 'handled',
		initialNumToRender: 12,
		windowSize: 5,
		...props,
	};
	if (!sections) return <FlatList {...shared} />;

	return (
		<SectionList
			sections={sections.filter(({ data }) => data.length > 0)}
			renderSectionHeader={renderHeading}
			stickySectionHeadersEnabled={false}
			{...shared}
		/>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, paddingVertical: space.page },
});
