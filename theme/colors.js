export const colors = {
	strip: '#0D0E11',
	page: '#14161A',
	card: '#1D2026',
	hairline: '#30343D',
	outline: '#4A4F5B',

	text: '#F5F5F2',
	quiet: '#A6A9B3',

	ball: '#FF9A2E',
	ballTint: '#35281D',
	onBall: '#0D0E11',

	win: '#5AD68A',
	loss: '#FF8080',

	pressed: 'rgba(245, 245, 242, 0.08)',
	backdrop: 'rgba(0, 0, 0, 0.8)',
	watchFace: '#000000',
};

/** The colour's name for a signed figure. */
export function outcomeTone(figure) {
	if (figure === 0) return 'quiet';
	return figure > 0 ? 'win' : 'loss';
}
