import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { ignore } from '../notes/failures';
import { createKeyboardSettings } from '../notes/keyboardSettings';
import { createNoteStore } from '../notes/noteStore';
import { createAppSettings } from '../notes/settings';

const build = (services) => {
  const settings = createAppSettings(services.records);
  return {
    ...services,
    settings,
    store: createNoteStore(services, settings),
    keyboardSettings: services.keyboard && createKeyboardSettings(services),
  };
};

/** Builds what `useApp` gives out, loads it, and tells the store when the app leaves the screen. */
const useStartup = (services) => {
  const [app] = useState(() => build(services));

  useEffect(() => {
    app.settings.load().then(app.store.start);
    app.keyboardSettings?.load();
    app.sharing.sweep().catch(ignore);
    const watch = AppState.addEventListener('change', (state) =>
      app.store.setInBackground(state !== 'active'),
    );
    return () => watch.remove();
  }, [app]);

  return app;
};

export default useStartup;
