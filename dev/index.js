import { registerRootComponent } from 'expo';
import records from '../api/records';
import App from '../App';
import { createBrowserFiles } from './browserFiles';
import pickers from './browserPickers';
import printing from './browserPrinting';
import sharing from './browserSharing';
import DevBar from './DevBar';
import ScreenKeyboard from './keyboard/ScreenKeyboard';
import { keyboard, links } from './keyboard/system';

const files = createBrowserFiles();
const newId = () => crypto.randomUUID();
const services = { files, records, pickers, sharing, printing, keyboard, links, newId };

// On a phone, a tap on a button leaves the focus and the keyboard where they are.
document.addEventListener('mousedown', (event) => {
  if (event.target.closest('button, [role=slider]')) event.preventDefault();
});

const DevApp = () => (
  <>
    <DevBar files={files} />
    <App services={services} />
    <ScreenKeyboard />
  </>
);

registerRootComponent(DevApp);
