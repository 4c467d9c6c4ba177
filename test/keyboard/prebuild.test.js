import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { MODULE, ROOT, SHELL, scratchFolder } from './support/java';
import { LAYOUTS, choicesOf } from './support/layouts';

const project = scratchFolder();
const sources = join(project, 'android', 'app', 'src');

const run = (script, ...args) =>
  execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });

const read = (...path) => readFileSync(join(...path), 'utf8');
const sourceOf = (name, extension) => read(MODULE, 'java', name.replaceAll('.', '/') + extension);
const nameOf = ({ $ }) => $['android:name'];
const manifestOf = (variant) =>
  AndroidConfig.Manifest.readAndroidManifestAsync(join(sources, variant, 'AndroidManifest.xml'));
const application = async () => (await manifestOf('main')).manifest.application[0];

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'modules']) {
    cpSync(join(ROOT, path), join(project, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  run('expo/bin/cli', 'prebuild', '--platform', 'android', '--no-install');
});

test('the manifest declares an input method that only the system can bind', async () => {
  const { service: services } = await application();
  expect(services).toHaveLength(1);
  const [service] = services;
  expect(sourceOf(nameOf(service), '.java')).toContain('extends InputMethodService');
  expect(service.$['android:permission']).toBe('android.permission.BIND_INPUT_METHOD');
  expect(service['intent-filter'][0].action.map(nameOf)).toEqual(['android.view.InputMethod']);
  // Shared preferences are not safe across two processes.
  expect(service.$['android:process']).toBeUndefined();

  const [metaData] = service['meta-data'];
  expect(nameOf(metaData)).toBe('android.view.im');
  const path = join(MODULE, 'res', `${metaData.$['android:resource'].slice(1)}.xml`);
  expect(await XML.readXMLAsync({ path })).toHaveProperty('input-method');
  const label = service.$['android:label'].replace('@string/', '');
  expect(read(MODULE, 'res', 'values', 'strings.xml')).toContain(`name="${label}"`);
});

test('a release asks for no permission, and removes those that libraries add', async () => {
  const entries = [await manifestOf('main'), await manifestOf('release')].flatMap(
    ({ manifest }) => manifest['uses-permission'],
  );
  // The release manifest's entry wins, as in Gradle's merge.
  expect(
    Object.fromEntries(entries.map((each) => [nameOf(each), each.$['tools:node']])),
  ).toStrictEqual({
    'android.permission.INTERNET': 'remove',
    'android.permission.READ_EXTERNAL_STORAGE': 'remove',
    'android.permission.WRITE_EXTERNAL_STORAGE': 'remove',
    'android.permission.SYSTEM_ALERT_WINDOW': 'remove',
    'android.permission.VIBRATE': 'remove',
  });
});

test('cloud backup is off', async () => {
  expect((await application()).$['android:allowBackup']).toBe('false');
});

test("the keyboard's links reach the one running activity", async () => {
  const [activity] = (await application()).activity;
  expect(activity.$['android:launchMode']).toBe('singleTask');
  const schemes = AndroidConfig.Scheme.getSchemesFromManifest(await manifestOf('main'));
  for (const { url } of LAYOUTS.flatMap(choicesOf).filter(({ action }) => action === 'link')) {
    expect(schemes).toContain(url.split(':')[0]);
  }
});

test('the layouts, the themes and the font are bundled where the keyboard looks', () => {
  const [font] = read(SHELL, 'CanvasSurface.java').match(/fonts\/\w+\.ttf/);
  const layouts = LAYOUTS.map(({ id }) => `layouts/${id}.json`);
  for (const path of [font, 'keyboard/config.json', ...layouts]) {
    const bundled = readFileSync(join(sources, 'main', 'assets', path));
    expect(bundled.equals(readFileSync(join(ROOT, 'assets', path)))).toBe(true);
  }
});

test('autolinking finds the bridge, which has what the service calls', () => {
  const linked = run('expo/bin/autolinking', 'resolve', '--platform', 'android', '--json');
  const { projects } = JSON.parse(linked).modules.find(
    ({ packageName }) => packageName === 'keyboard',
  );
  const bridge = sourceOf(projects[0].modules[0].classifier, '.kt');
  const service = read(ROOT, 'api', 'keyboard.js');
  expect(bridge).toContain(`Name("${service.match(/NativeModule\('(\w+)'\)/)[1]}")`);
  expect(bridge.match(/(?<=AsyncFunction.*\(")\w+/g)).toEqual(service.match(/(?<=native\.)\w+/g));
});
