import { requireOptionalNativeModule } from 'expo';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';

// iOS rejects with this when the user closes the dialog.
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

const printing = {
  // Only Android can lack printing, and only there does our module exist.
  canPrint: async () => requireOptionalNativeModule('PinteleKeyboard')?.canPrint() ?? true,

  /** The bundled font, in base64. */
  async readFont() {
    const [font] = await Asset.loadAsync(require('../assets/fonts/SILEOTSR.ttf'));
    return new File(font.localUri).base64();
  },

  async print({ html, width, height, margin }) {
    // Android takes the margins from the document, and iOS from here.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    await printAsync({ html, width, height, margins, textZoom: 100 }).catch((error) => {
      if (error.code !== CANCELLED) throw error;
    });
  },
};

export default printing;
