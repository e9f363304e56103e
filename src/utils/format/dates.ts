import moment from 'moment';

export const formatDate = (time: string): string => moment(time).format('D MMM YYYY');

/** "Today, 14:05", the weekday within a week, and the date beyond that. */
export const formatMoment = (time: string | number, now: number): string =>
  moment(time).calendar(now, {
    sameDay: '[Today], HH:mm',
    nextDay: '[Tomorrow], HH:mm',
    lastDay: '[Yesterday], HH:mm',
    lastWeek: 'dddd, HH:mm',
    sameElse: 'D MMM YYYY',
  });
