import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import config from '../../../assets/keyboard/config.json';
import { CORE, ROOT, javac, scratchFolder, sourcesIn } from './java';
import { LAYOUTS, layoutWithId, routeBetween } from './layouts';

export const PORTRAIT = { width: 360, height: 740, insetBottom: 24 };
const MULTI_LINE_TEXT = { inputType: 0x20001, imeOptions: 0x40000006 };

export const centreOf = ({ left, top, right, bottom }) => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});

const placeIn = (cells, name) => {
  const cell = cells.find((each) => each.name === name);
  if (!cell) throw new Error(`No "${name}" among ${cells.map((each) => each.name).join(', ')}`);
  return centreOf(cell.box);
};

const startDriver = () => {
  let java;
  let lines;
  afterAll(async () => {
    if (java?.exitCode === null) await Promise.all([once(java, 'exit'), java.stdin.end()]);
  });
  const classes = scratchFolder();
  beforeAll(() => {
    const tools = sourcesIn(join(__dirname, '..', 'java'));
    expect(javac('-d', classes, ...sourcesIn(CORE), ...tools)).toBe('');
    const main = ['app.pintele.keyboard.core.Driver', join(ROOT, 'assets')];
    java = spawn('java', ['-Djava.awt.headless=true', '-cp', classes, ...main], {
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    lines = createInterface({ input: java.stdout })[Symbol.asyncIterator]();
  });

  return async (command, details) => {
    java.stdin.write(`${JSON.stringify({ do: command, ...details })}\n`);
    const { answer, error } = JSON.parse((await lines.next()).value);
    if (error) throw new Error(error);
    return answer;
  };
};

/** The Java core behind a scripted finger, freshly installed for each test. */
export const setUpPhone = () => {
  const send = startDriver();
  const phone = {
    /** Any command of java/Driver.java. */
    send,
    text: () => send('text'),
    wait: (ms) => send('wait', { ms }),
    focus: (field) => send('focus', { ...MULTI_LINE_TEXT, ...field }),
    mirror: (settings) => send('mirror', { json: JSON.stringify(settings) }),
    placeOf: async (name) => placeIn(await send('keys'), name),
    async layout() {
      const name = await send('layout');
      return LAYOUTS.find((layout) => layout.name === name);
    },
    /** The detail of each event of one kind so far. */
    async events(kind) {
      return (await send('events')).filter(([each]) => each === kind).map(([, detail]) => detail);
    },
    /** Starts the keyboard's process again, keeping the preferences. */
    async launch() {
      await send('launch');
      await phone.focus();
      await send('resize', PORTRAIT);
    },
    async install() {
      await send('install');
      await phone.launch();
    },
    async tapAt(place) {
      await send('down', place);
      await phone.wait(80);
      await send('up', place);
    },
    async tap(...names) {
      for (const name of names) await phone.tapAt(await phone.placeOf(name));
    },
    /** Leaves the finger down, and returns where it is. */
    async hold(name) {
      const place = await phone.placeOf(name);
      await send('down', place);
      await phone.wait(config.holdMs);
      return place;
    },
    async pick(name, alternative) {
      await phone.hold(name);
      const place = placeIn((await send('popup')).cells, alternative);
      await send('move', place);
      await send('up', place);
    },
    async goTo(id) {
      await phone.tap(...routeBetween(await phone.layout(), layoutWithId(id)));
    },
  };
  beforeEach(phone.install);
  return phone;
};
