export const isOneOf = (choices) => (value) => choices.includes(value);
export const isBoolean = isOneOf([true, false]);

const parse = (json) => {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
};

/**
 * Reads stored JSON by `fields`, which maps each name to `[isValid, fallback]`.
 * A damaged field costs only itself.
 */
export const readFields = (fields, json) => {
  const stored = parse(json);
  const value = {};
  for (const [name, [isValid, fallback]] of Object.entries(fields)) {
    value[name] = isValid(stored?.[name]) ? stored[name] : fallback;
  }
  return value;
};
