import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import files from './api/files';
import keyboard from './api/keyboard';
import links from './api/links';
import pickers from './api/pickers';
import printing from './api/printing';
import records from './api/records';
import sharing from './api/sharing';
import App from './App';

const services = { files, records, pickers, sharing, printing, keyboard, links, newId: randomUUID };

const PhoneApp = () => <App services={services} />;

registerRootComponent(PhoneApp);
