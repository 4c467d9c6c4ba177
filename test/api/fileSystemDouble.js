import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system 57 as its Android source behaves, over a temporary folder.

export const FileMode = { ReadOnly: 'r' };
export const Paths = {};
export const disk = { room: Infinity };

class Entry {
  constructor(first, ...names) {
    const escaped = names.map((name) => name.replace(/[% ?#]/g, encodeURIComponent));
    this.location = [(first.uri ?? first).replace(/\/$/, ''), ...escaped].join('/');
  }

  get path() {
    if (/[[\]^|]/.test(this.location)) throw new Error('Illegal character in path');
    return fileURLToPath(this.location);
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get uri() {
    return this.location;
  }

  get size() {
    return this.info().size ?? null;
  }

  info() {
    const stat = fs.statSync(this.path, { throwIfNoEntry: false });
    return { exists: Boolean(stat), size: stat?.size, modificationTime: stat?.mtimeMs };
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode ?? 'a+');
    return {
      readBytes: (length) => new Uint8Array(fs.readFileSync(descriptor).subarray(0, length)),
      close: () => fs.closeSync(descriptor),
    };
  }

  write(bytes) {
    fs.writeFileSync(this.path, bytes.slice(0, disk.room));
  }

  async move(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    if (target.exists) target.delete();
    fs.renameSync(this.path, target.path);
    this.location = target.location;
  }
}

export class Directory extends Entry {
  get uri() {
    return `${this.location}/`;
  }

  create({ idempotent, intermediates } = {}) {
    if (this.exists && !idempotent) throw new Error('it already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: Boolean(intermediates) });
  }

  info() {
    return { exists: this.exists, files: this.exists ? fs.readdirSync(this.path) : null };
  }

  list() {
    return this.info().files.map((name) => new File(this.uri + encodeURIComponent(name)));
  }

  createFile(name) {
    fs.writeFileSync(join(this.path, name), '', { flag: 'wx' });
    return new File(this.uri + encodeURIComponent(name));
  }
}

beforeEach(() => {
  disk.room = Infinity;
  for (const name of ['document', 'cache']) {
    Paths[name] = new Directory(pathToFileURL(fs.mkdtempSync(join(tmpdir(), 'pintele-'))).href);
  }
});

afterEach(() => Object.values(Paths).forEach((directory) => directory.delete()));
