import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small strings by key: the notes' records and the settings. */
const records = {
  keys: () => AsyncStorage.getAllKeys(),

  /** The values in the order of `keys`, with null for a key that has none. */
  async read(keys) {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },

  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};

export default records;
