import { Asset } from 'expo-asset';

let frame = null;

/** Prints through a hidden frame. */
const printing = {
  canPrint: async () => true,

  async readFont() {
    const response = await fetch(Asset.fromModule(require('../assets/fonts/SILEOTSR.ttf')).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  async print({ html }) {
    frame?.remove();
    frame = Object.assign(document.createElement('iframe'), { title: 'Print', srcdoc: html });
    frame.style.cssText = 'position: absolute; top: 0; visibility: hidden';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    await frame.contentDocument.fonts.ready;
    frame.contentWindow.print();
  },
};

export default printing;
