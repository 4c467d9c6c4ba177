import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createEditSender } from '../../notes/editSender';
import {
  createDevice,
  createPickers,
  createPrinting,
  createSharing,
  createStorage,
  textsOn,
} from '../support/memoryServices';

beforeEach(() => jest.useFakeTimers());

export const wait = async (milliseconds = 0) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const tap = async (...labels) => {
  for (const label of labels) {
    fireEvent.press(await screen.findByLabelText(label));
    await wait();
  }
};

/** The whole app over stand-ins. Set `disk.isFull` to have writes fall short. */
export const renderApp = async (files = {}, overrides = {}) => {
  const device = createDevice(files);
  const disk = { isFull: false };
  const services = {
    ...createStorage(device, () => disk.isFull && 'short'),
    pickers: createPickers(null),
    sharing: createSharing(),
    printing: createPrinting(),
    keyboard: null,
    ...overrides,
  };
  render(<App services={services} />);
  await wait();
  return { ...services, device, disk, texts: () => textsOn(device) };
};

/** Plays the text surface's part, through Expo's own bridge. */
export const startSurface = async () => {
  const { native, onMessage } = (await screen.findByTestId('web view')).props;
  const post = (type, data) => onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } });
  const call = (actionId, ...args) => {
    post('$$native_action', { uid: 0, actionId, args });
    return JSON.parse(native.injectJavaScript.mock.lastCall[0].match(/\{"detail".*\}/)[0]).detail
      .data.result;
  };

  post('$$register_dom_imperative_handle_props', ['run']);
  const { load, text } = call('onStart');
  const sender = createEditSender({
    load,
    post: (report) => call('onReport', report),
    getStatus: () => ({ pointed: text[0], controlsBefore: '' }),
  });
  native.injectJavaScript.mockImplementation((script) => {
    const token = script.match(/"confirm","token":(\d+)/)?.[1];
    if (token) sender.confirm(Number(token));
  });
  await act(sender.sendStatus);

  const type = (insertedText) =>
    act(async () => sender.sendEdit({ start: 0, deletedText: '', insertedText, caretAfter: 1 }));
  return { native, text, type };
};

/** The app with one note, titled "Note", open in the editor. */
export const renderEditor = async (body, overrides) => {
  const app = await renderApp({ 'notes/Note.txt': `Note\n\n${body}` }, overrides);
  fireEvent.press(await screen.findByText('\u200eNote'));
  return { ...app, surface: await startSurface() };
};
