/** Returns the clock numeral, 1 to 12, that is `count` hours after `hour`. */
export function addHours(hour, count) {
  return ((hour + count + 11) % 12) + 1;
}
