// expo-file-system on a real folder, and React Native's FormData, whose parts name a file.
import {
  createReadStream,
  mkdtempSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import NodeFormData from 'form-data';

export const Paths = { cache: mkdtempSync(path.join(tmpdir(), 'peer-peer-')) };
export const removeCache = () => rmSync(Paths.cache, { recursive: true });

export class File {
  constructor(...parts) {
    this.uri = path.join(...parts);
  }

  create = () => this.write('');
  write = (content) => writeFileSync(this.uri, content);

  get size() {
    return statSync(this.uri).size;
  }
}

export class PhoneFormData extends NodeFormData {
  append(field, part) {
    if (typeof part === 'string') return super.append(field, part);
    const { uri, name: filename, type: contentType } = part;
    // A form of buffers alone ends before axios listens, and its request stays open.
    return super.append(field, createReadStream(uri), {
      filename,
      contentType,
    });
  }
}
