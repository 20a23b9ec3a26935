import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// The part of expo-file-system that the app uses, over a temporary folder.
export const ROOT = fs.mkdtempSync(join(tmpdir(), 'rung-phone-'));

class Entry {
  path: string;

  constructor(first: string | Entry, ...rest: string[]) {
    this.path = join(typeof first === 'string' ? fileURLToPath(first) : first.path, ...rest);
  }

  get uri() {
    return pathToFileURL(this.path).href;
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
  get size() {
    return fs.statSync(this.path).size;
  }

  async copy(to: File) {
    fs.copyFileSync(this.path, to.path);
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

const root = pathToFileURL(ROOT).href;
export const Paths = { document: new Directory(root, 'documents'), cache: new Directory(root, 'cache') };
