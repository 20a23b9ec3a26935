import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Input,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from 'mediabunny';
import { expect, test } from 'vitest';
import { form } from '../../test/client';
import { useServer } from '../../test/test-server';

const server = useServer();

const PLACE = '+53.8000-001.5500/';

/** A container with a frame a second. Nothing here decodes the frames. */
async function videoLasting(seconds, format = new WebMOutputFormat(), rotation = 0) {
  const output = new Output({ format, target: new BufferTarget() });
  const frames = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(frames, { frameRate: 1, rotation });
  output.setMetadataTags({ comment: PLACE, raw: { '©xyz': PLACE } });
  await output.start();
  const decoderConfig = { codec: 'vp8', codedWidth: 640, codedHeight: 360 };
  for (let second = 0; second < seconds; second++) {
    await frames.add(new EncodedPacket(new Uint8Array(16), 'key', second, 1), { decoderConfig });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer);
}

test('a video of up to two minutes is posted by itself, and served in ranges for seeking', async () => {
  const member = await server.member();
  const video = await member.upload(await videoLasting(120), 'demo.webm');
  expect(video).toMatchObject({ type: 'video', width: 640, height: 360 });
  expect((await member.send('POST', '/posts', { media: [video, video] })).status).toBe(400);
  await member.ok('POST', '/posts', { media: [video] });

  const part = await server.visitor.send('GET', video.url, undefined, { range: 'bytes=100-199' });
  expect([part.status, part.headers.get('content-length')]).toEqual([206, '100']);
});

test.each([
  ['mp4', new Mp4OutputFormat(), 90],
  ['mov', new MovOutputFormat(), 90],
  ['webm', new WebMOutputFormat(), 0],
])(
  'a video in %s loses the place where it was taken, and keeps its length and which way is up',
  async (_, format, rotation) => {
    const member = await server.member();
    const taken = Buffer.from(await videoLasting(3, format, rotation));
    const { url, bytes } = await member.upload(taken, 'clip');
    const stored = Buffer.from(await (await member.fetch(url)).arrayBuffer());
    expect([taken.includes(PLACE), stored.includes(PLACE), stored.length]).toEqual([true, false, bytes]);

    const video = new Input({ source: new BufferSource(stored), formats: ALL_FORMATS });
    expect([await video.computeDuration(), (await video.getPrimaryVideoTrack()).rotation]).toEqual([
      3,
      rotation,
    ]);
  },
);

test('a longer video is refused', async () => {
  const member = await server.member();
  expect(await member.send('POST', '/media', form(await videoLasting(125), 'long.webm'))).toMatchObject({
    status: 413,
    body: { message: 'This video is longer than 2 minutes.' },
  });
});
