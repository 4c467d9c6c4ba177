import { createKeyboardSettings } from '../../notes/keyboardSettings';
import { createAppSettings } from '../../notes/settings';
import stored from '../fixtures/storage-1.json';
import { createDevice, createStorage, launch } from '../support/memoryServices';
import { hex } from '../support/texts';

const settingsIn = async (values) => {
  const { records } = createStorage(createDevice({}, values));
  const both = [createAppSettings(records), createKeyboardSettings({ records })];
  await Promise.all(both.map((settings) => settings.load()));
  return both.map((settings) => settings.get());
};

test('notes stored in format 1 open whole', async () => {
  const store = await launch(createDevice(stored.files, stored.records));
  const notes = await Promise.all(
    store.list().map(async (record) => ({ ...record, ...(await store.read(record.id)) })),
  );
  expect(notes).toMatchObject([
    {
      id: '0b6f3c1e-5d0a-4c57-9a55-1f6a2f0c7d01',
      title: hex('05D1 05BC 05B0 05E8 05B5 05D0 05E9 05C1 05B4 0596 05D9 05EA'),
      body: hex('202B 05DC 05B8 0591 034F 05B4 05DD 202C 0A'),
      createdAt: 1799000000000,
      updatedAt: 1799300000000,
      viewSize: 28.5,
      direction: 'rtl',
    },
    { title: '', body: 'saved last', viewSize: 20, direction: 'auto' },
    {
      title: 'New name',
      body: 'renamed',
      fileName: 'New name.txt',
      viewSize: 96,
      direction: 'ltr',
    },
  ]);
  expect((await store.readPrevious(notes[0].id)).body).toBe('before');
});

test('settings stored in format 1 open whole', async () => {
  const { settings, keyboardSettings } = stored.records;
  expect(await settingsIn(stored.records)).toEqual([
    JSON.parse(settings),
    JSON.parse(keyboardSettings),
  ]);
});

test('damaged settings fall back to the defaults, field by field', async () => {
  const [app, keyboard] = await settingsIn({
    settings: '{"default',
    keyboardSettings: '{"theme":"dark","languages":[],"sound":1}',
  });
  expect(app).toEqual({
    defaultViewSize: 20,
    defaultPrintSize: 14,
    defaultDirection: 'auto',
    autoAdvance: true,
  });
  expect(keyboard).toMatchObject({ theme: 'dark', languages: ['he', 'yi'], sound: false });
});
