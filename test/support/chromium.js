const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe'];

const onPath = process.env.PATH.split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  .find(existsSync);

const executablePath = process.env.CHROMIUM ?? onPath;
if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM to its full path.');

const launchOptions = { executablePath };

// CodeMirror takes input through EditContext under an Android user agent, and contenteditable
// under any other.
const ANDROID = {
  userAgent:
    'Mozilla/5.0 (Linux; Android 15; K; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/156.0.0.0 Mobile Safari/537.36',
  viewport: { width: 360, height: 640 },
  hasTouch: true,
  isMobile: true,
};

const DESKTOP = {
  userAgent:
    'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/156.0.0.0 Safari/537.36',
  viewport: { width: 412, height: 915 },
  hasTouch: false,
  isMobile: false,
};

module.exports = { ANDROID, DESKTOP, launchOptions };
