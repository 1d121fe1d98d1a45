import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { LIMITS } from './limits';
import { dayAt, showDay } from './moments';

// A range is { from, to }: two days, both included.

export const daysAfter = (day, count) => dayAt(addDays(parseISO(day), count));
const monthsAfter = (day, count) => dayAt(addMonths(parseISO(day), count));

export const inRange = (day, { from, to }) => day >= from && day <= to;

function weekAround(day) {
  const from = dayAt(startOfISOWeek(parseISO(day)));
  return { from, to: daysAfter(from, 6) };
}

const monthAround = (day) => ({
  from: `${day.slice(0, 8)}01`,
  to: dayAt(endOfMonth(parseISO(day))),
});

export function showRange({ from, to }) {
  if (from === to) return showDay(from);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${showDay(from, sameYear ? 'd MMM' : undefined)} – ${showDay(to)}`;
}

export const showMonth = (day) => showDay(day, 'MMMM yyyy');

/** The periods that a report covers: the range `around` a day, a `step` to the next, its name. */
export const PERIODS = {
  daily: {
    label: 'Daily',
    noun: 'day',
    around: (day) => ({ from: day, to: day }),
    step: daysAfter,
    show: showRange,
  },
  weekly: {
    label: 'Weekly',
    noun: 'week',
    around: weekAround,
    step: (day, count) => daysAfter(day, 7 * count),
    show: showRange,
  },
  monthly: {
    label: 'Monthly',
    noun: 'month',
    around: monthAround,
    step: monthsAfter,
    show: ({ from }) => showMonth(from),
  },
};

export const RANGE_MODES = {
  thisMonth: { label: 'This month' },
  lastMonth: { label: 'Last month' },
  custom: { label: 'Custom' },
};

export function rangeOf({ rangeMode, rangeFrom, rangeTo }, today) {
  if (rangeMode === 'custom') return { from: rangeFrom, to: rangeTo };
  return monthAround(rangeMode === 'lastMonth' ? monthsAfter(today, -1) : today);
}

export function rangeError({ from, to }) {
  if (to < from) return `To can't be before From, ${showDay(from)}.`;
  if (to > monthsAfter(from, 12 * LIMITS.rangeYears)) {
    return `A range can't be longer than ${LIMITS.rangeYears} years.`;
  }
  return null;
}

/** Every Monday-to-Sunday week that the range touches, cut to the range. */
export function weeksOf(range) {
  const weeks = [];
  let monday = weekAround(range.from).from;
  for (; monday <= range.to; monday = daysAfter(monday, 7)) {
    const sunday = daysAfter(monday, 6);
    const from = monday < range.from ? range.from : monday;
    const to = sunday > range.to ? range.to : sunday;
    weeks.push({ from, to, partial: from !== monday || to !== sunday });
  }
  return weeks;
}
