import { requireOptionalNativeModule } from 'expo';

const native = requireOptionalNativeModule('PinteleKeyboard');

/** The system keyboard, or null on a platform that has none. */
const keyboard = native && {
  status: () => native.status(),
  openInputSettings: () => native.openInputSettings(),
  showPicker: () => native.showPicker(),
  // lastLanguage is left out: only the keyboard writes it.
  mirror: ({ theme, keyHeight, sound, vibrate, popupPreview, languages }) =>
    native.mirror(JSON.stringify({ theme, keyHeight, sound, vibrate, popupPreview, languages })),
};

export default keyboard;
