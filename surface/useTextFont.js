import { useFonts } from 'expo-font';
import { fonts } from '../theme';

/** Loads Ezra SIL SR. A web view is a page of its own, and must load it again. */
const useTextFont = () => useFonts({ [fonts.text]: require('../assets/fonts/SILEOTSR.ttf') });

export default useTextFont;
