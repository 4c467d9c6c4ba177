export const UNTITLED = 'Untitled';

export const formatNumber = (number) => number.toLocaleString('en-US');

/** "1 note", "1,200 notes" */
export const counted = (count, one, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;
