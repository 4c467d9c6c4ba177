import { useEffect } from 'react';

const PAGES = new Map([
  ['pintele://keyboard-settings', 'KeyboardSettings'],
  ['pintele://keyboard-help', 'KeyboardHelp'],
]);

/** Opens the keyboard's links on top of whatever is showing, so an open note stays as it is. */
const useLinks = ({ links, keyboard }, navigation) => {
  useEffect(() => {
    if (!keyboard || !navigation) return undefined;
    return links.subscribe((url) => PAGES.has(url) && navigation.navigate(PAGES.get(url)));
  }, [keyboard, links, navigation]);
};

export default useLinks;
