import dayjs from 'dayjs';

export const isSameDay = (one, other) => dayjs(one).isSame(other, 'day');

export const formatTime = (time) => dayjs(time).format('HH:mm');

export const formatDate = (time) => dayjs(time).format('D MMM YYYY');

export const formatWeekday = (time) => dayjs(time).format('dddd');

export const formatDateTime = (time) => `${formatDate(time)}, ${formatTime(time)}`;

export function formatDay(time, now = Date.now()) {
	if (isSameDay(time, now)) return 'Today';
	if (isSameDay(time, dayjs(now).subtract(1, 'day'))) return 'Yesterday';
	return `${formatWeekday(time)} ${formatDate(time)}`;
}

export const formatWhen = (time, now = Date.now()) =>
	isSameDay(time, now) ? formatTime(time) : formatDate(time);
