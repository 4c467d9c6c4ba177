import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const FOLDER = join(__dirname, '..', '..', 'build', 'embedded');

export const readBundled = (...path) => readFileSync(join(FOLDER, ...path), 'utf8');

/** The address of the DOM component whose script mentions `marker`. */
const pageWith = (marker) => {
  const name = readBundled('index.bundle')
    .match(/[0-9a-f]{32}\.html/g)
    .find((html) => {
      const [, script] = readBundled('www.bundle', html).match(/src="([^"]+)"/);
      return readBundled('www.bundle', script).includes(marker);
    });
  return pathToFileURL(join(FOLDER, 'www.bundle', name)).href;
};

/**
 * Runs one of the Android bundle's DOM components as its web view would: every message is JSON,
 * and late. Set `drop` on the result to lose the calls that it picks.
 */
export const hostComponent = async (page, marker, { props = {}, actions }) => {
  const host = {
    calls: [],
    drop: () => false,
    // A script sent to a page that is going away is lost, as on the phone.
    inject: (script) => void setTimeout(() => page.evaluate(script).catch(() => {}), 20),
  };

  const handleCall = ({ uid, actionId, args }) => {
    const detail = {
      type: '$$native_action_result',
      data: { uid, actionId, result: actions[actionId](...args) },
    };
    host.inject(`dispatchEvent(new CustomEvent('$$dom_event', ${JSON.stringify({ detail })}))`);
  };

  await page.exposeFunction('postToApp', (json) => {
    const { type, data } = JSON.parse(json);
    if (type !== '$$native_action') return;
    host.calls.push(json);
    if (!host.drop(data)) setTimeout(handleCall, 20, data);
  });
  await page.addInitScript(
    (json) => {
      window.ReactNativeWebView = {
        injectedObjectJson: () => json,
        postMessage: (message) => window.postToApp(message),
      };
    },
    JSON.stringify({
      EXPO_DOM_HOST_OS: 'android',
      initialProps: { props, names: Object.keys(actions) },
    }),
  );
  await page.goto(pageWith(marker));
  return host;
};
