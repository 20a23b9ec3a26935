import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Output, WebMOutputFormat } from 'mediabunny';
import { expect, test } from 'vitest';
import { form } from '../../test/client';
import { useServer } from '../../test/test-server';

const server = useServer();

/** A container with a frame a second. Nothing here decodes the frames. */
async function videoLasting(seconds) {
  const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
  const frames = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(frames, { frameRate: 1 });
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

test('a longer video is refused', async () => {
  const member = await server.member();
  expect(await member.send('POST', '/media', form(await videoLasting(125), 'long.webm'))).toMatchObject({
    status: 413,
    body: { message: 'This video is longer than 2 minutes.' },
  });
});
