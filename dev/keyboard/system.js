import config from '../../assets/keyboard/config.json';
import { createListeners } from '../../notes/listeners';

// What Android would keep about the keyboard. Its screens are left out: asking for the input
// settings enables the keyboard, and asking for the picker switches to it or away.

const KEY = 'dev:keyboard';
const { subscribe, notify } = createListeners();

let state = {
  enabled: false,
  selected: false,
  ...config.defaults,
  ...JSON.parse(localStorage.getItem(KEY)),
};
let openLink = null;

export const system = {
  subscribe,
  get: () => state,
  open: (url) => openLink?.(url),

  async update(changes) {
    state = { ...state, ...changes };
    localStorage.setItem(KEY, JSON.stringify(state));
    notify();
  },
};

export const keyboard = {
  status: async () => state,
  openInputSettings: () => system.update({ enabled: true }),
  showPicker: () => system.update({ selected: !state.selected }),
  mirror: system.update,
};

export const links = {
  subscribe(listener) {
    openLink = listener;
    return () => {
      openLink = null;
    };
  },
};
