import { type FileHandle, open } from 'node:fs/promises';

// A WebM file is a tree of elements, each an id, a size and its content (RFC 9559).
/** Segment, Info, Tracks, TrackEntry and Cluster. A recorder leaves their sizes open, so they are walked through. */
const ENTERED = new Set([0x18538067, 0x1549a966, 0x1654ae6b, 0xae, 0x1f43b675]);
/** Tags, Attachments, Chapters, Title, DateUTC and a track's Name. */
const BLANKED = new Set([0x1254c367, 0x1941a469, 0x1043a770, 0x7ba9, 0x4461, 0x536e]);
const VOID = 0xec;
const TRACK_TYPE = 0x83;
const METADATA_TRACK = 0x21;
const HEAD_BYTES = 13;

interface Element {
  id: number;
  headBytes: number;
  contentBytes: number;
  firstByte: number | undefined;
}

/** The zeros that lead a number's first byte say how many more it has. */
function numberAt(head: Buffer, at: number): { bytes: number; lead: number; rest: Buffer } {
  const lead = head.readUInt8(at);
  const bytes = Math.clz32(lead) - 23;
  return { bytes, lead, rest: head.subarray(at + 1, at + bytes) };
}

async function elementAt(file: FileHandle, position: number): Promise<Element> {
  const { buffer: head } = await file.read(Buffer.alloc(HEAD_BYTES), { position });
  const id = numberAt(head, 0);
  const size = numberAt(head, id.bytes);
  const joined = (lead: number, rest: Buffer): number => rest.reduce((sum, byte) => sum * 256 + byte, lead);
  return {
    id: joined(id.lead, id.rest),
    headBytes: id.bytes + size.bytes,
    contentBytes: joined(size.lead & (0xff >> size.bytes), size.rest),
    firstByte: head[id.bytes + size.bytes],
  };
}

/** An element that players skip, of this many bytes in all. */
function voidOf(bytes: number): Buffer {
  const element = Buffer.alloc(bytes);
  element[0] = VOID;
  if (bytes < 9) element[1] = 0x80 + bytes - 2;
  else element.writeBigUInt64BE(2n ** 56n + BigInt(bytes - 9), 1);
  return element;
}

/** Overwrites a WebM file's metadata where it lies. Answers false for a file with a whole track of it. */
export async function blankWebm(path: string): Promise<boolean> {
  const file = await open(path, 'r+');
  try {
    const { size } = await file.stat();
    for (let position = 0; position < size;) {
      const { id, headBytes, contentBytes, firstByte } = await elementAt(file, position);
      if (id === TRACK_TYPE && firstByte === METADATA_TRACK) return false;
      const bytes = Math.min(headBytes + (ENTERED.has(id) ? 0 : contentBytes), size - position);
      if (BLANKED.has(id)) await file.write(voidOf(bytes), 0, bytes, position);
      position += bytes;
    }
    return true;
  } finally {
    await file.close();
  }
}
