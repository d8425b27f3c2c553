import { StyleSheet } from 'react-native';

export const typography = StyleSheet.create({
	hero: { fontSize: 44, fontWeight: '700' },
	display: { fontSize: 26, fontWeight: '700' },
	figure: { fontSize: 20, fontWeight: '700' },
	title: { fontSize: 18, fontWeight: '500' },
	strong: { fontSize: 15, fontWeight: '700' },
	control: { fontSize: 15, fontWeight: '500' },
	body: { fontSize: 15, fontWeight: '400' },
	caption: { fontSize: 13, fontWeight: '400' },
	heading: { fontSize: 12, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
});
