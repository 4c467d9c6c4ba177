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

const DevApp = () => (
  <>
    <DevBar files={files} />
    <App services={services} />
    <ScreenKeyboard />
  </>
);

registerRootComponent(DevApp);
