import dayjs from 'dayjs';

export const formatDay = (time: number): string => dayjs(time).format('D MMMM YYYY');
export const formatMoment = (time: number): string => dayjs(time).format('D MMM YYYY, HH:mm');
export const formatClock = (time: number): string => dayjs(time).format('HH:mm');
