import { createCantoneseClip } from '../../clips';
import { formatQuantity } from '../../questionParts';
import { getNumberWord } from '../../vocabulary';

/* A clock time is `{ hour, minute }`: `hour` from 1 to 12, `minute` a multiple of 5. */

const MINUTES_PER_NUMERAL = 5;

/** Returns the minutes after 12:00, which is the response of the clock interaction. */
export function getDialMinutes({ hour, minute = 0 }) {
  return (hour % 12) * 60 + minute;
}

/** Returns the time as it is said: 兩點, 三點半, and 三點三 for 3:15. */
export function formatSpokenTime({ hour, minute = 0 }) {
  const hourText = `${formatQuantity(hour)}點`;
  if (minute === 0) {
    return hourText;
  }
  return minute === 30
    ? `${hourText}半`
    : hourText + getNumberWord(minute / MINUTES_PER_NUMERAL).chinese;
}

function formatWrittenMinute(minute) {
  if (minute <= 20) {
    return getNumberWord(minute).chinese;
  }
  const tens = getNumberWord(Math.floor(minute / 10)).chinese;
  return `${tens}十${minute % 10 ? getNumberWord(minute % 10).chinese : ''}`;
}

/** Returns the time as it is written: 二時, 三時半, 三時十五分. */
export function formatWrittenTime({ hour, minute = 0 }) {
  const hourText = `${getNumberWord(hour).chinese}時`;
  if (minute === 0) {
    return hourText;
  }
  return minute === 30
    ? `${hourText}半`
    : `${hourText}${formatWrittenMinute(minute)}分`;
}

export function formatDigitalTime({ hour, minute = 0 }) {
  return `${hour}:${String(minute).padStart(2, '0')}`;
}

export function createTimeLabel(time) {
  const { hour, minute = 0 } = time;
  const namesByMinute = { 0: `${hour} o’clock`, 30: `half past ${hour}` };
  return {
    zhHant: formatWrittenTime(time),
    en: namesByMinute[minute] ?? formatDigitalTime(time),
  };
}

/** Returns the label of the time `dialMinutes` after 12:00. */
export function createDialLabel(dialMinutes) {
  return createTimeLabel({
    hour: Math.floor(dialMinutes / 60) || 12,
    minute: dialMinutes % 60,
  });
}

export function createTimeClip(time) {
  return createCantoneseClip(formatSpokenTime(time));
}
