import config from '../assets/keyboard/config.json';
import { createSettings } from './settings';
import { isBoolean, isOneOf } from './storedValues';

const { defaults, themes, rowHeights } = config;

const isLanguages = (value) =>
  Array.isArray(value) && value.length > 0 && value.every(isOneOf(defaults.languages));

/** The keyboard cannot read the app's store, so each change is mirrored to where it can. */
export const createKeyboardSettings = ({ records, keyboard }) => {
  const settings = createSettings(records, 'keyboardSettings', {
    theme: [isOneOf(Object.keys(themes)), defaults.theme],
    keyHeight: [isOneOf(Object.keys(rowHeights)), defaults.keyHeight],
    sound: [isBoolean, defaults.sound],
    vibrate: [isBoolean, defaults.vibrate],
    popupPreview: [isBoolean, defaults.popupPreview],
    languages: [isLanguages, defaults.languages],
  });

  return {
    ...settings,
    update: (changes) => Promise.all([settings.update(changes), keyboard.mirror(settings.get())]),
  };
};
