export const TITLE_LIMIT = 200;
export const BODY_LIMIT = 1000000;

export const SIZE = { min: 12, max: 96, step: 0.5 };

/** The nearest size that the slider offers. */
export const snapSize = (size) =>
  Math.min(SIZE.max, Math.max(SIZE.min, Math.round(size / SIZE.step) * SIZE.step));

export const isSize = (value) => typeof value === 'number' && snapSize(value) === value;
