import { readFile } from 'node:fs/promises';
import { addDays, addMinutes } from 'date-fns';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { form, SMALL_PDF } from '../../test/client';
import { useServer } from '../../test/test-server';

const server = useServer();

const plain = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 3, background } });
const pictureAt = async (client, url) => sharp(await (await client.fetch(url)).arrayBuffer());

describe('photos', () => {
  test('a portrait phone photo comes out upright and smaller, without its location, and with a thumbnail', async () => {
    const member = await server.member();
    // Stored on its side: the black strip on the left belongs at the top.
    const taken = await plain(3000, 1500)
      .composite([{ input: await plain(300, 1500, 'black').png().toBuffer(), left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 48/1 0/1' } })
      .jpeg()
      .toBuffer();
    const upload = await member.upload(taken, 'IMG_1.JPG');
    expect(upload).toMatchObject({ type: 'photo', width: 1024, height: 2048 });

    const stored = await pictureAt(member, upload.url);
    expect((await stored.metadata()).exif).toBeUndefined();
    const pixels = await stored.raw().toBuffer();
    expect([pixels[1023 * 3], pixels.at(-1)]).toEqual([0, 255]);
    const thumbnail = await pictureAt(member, `${upload.url}?thumbnail=true`);
    expect(await thumbnail.metadata()).toMatchObject({ width: 360, height: 720 });
  });

  test('HEIC becomes a JPEG', async () => {
    const member = await server.member();
    const upload = await member.upload(
      await readFile(new URL('../../test/files/red-64x96.heic', import.meta.url)),
      'IMG_2.HEIC',
    );
    expect(upload).toMatchObject({ name: 'IMG_2.jpg', width: 64, height: 96 });
    const { dominant } = await (await pictureAt(member, upload.url)).stats();
    expect(dominant.r).toBeGreaterThan(dominant.g + 100);
  });

  test('one opens to everyone once it is a profile photo, which a PDF cannot be', async () => {
    const member = await server.member();
    const { url } = await member.upload(await plain(8, 8).png().toBuffer(), 'me.png');
    expect((await server.visitor.fetch(url)).status).toBe(401);
    await member.ok('PATCH', '/me', { photoUrl: url });
    expect((await server.visitor.fetch(url)).status).toBe(200);
    expect((await member.send('PATCH', '/me', { photoUrl: (await member.upload()).url })).status).toBe(400);
  });
});

test.each([
  [415, 'a page named as a PDF', () => '<html><script>alert(1)</script></html>'],
  [415, 'an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  [415, 'half a photo', async () => (await plain(400, 400).jpeg().toBuffer()).subarray(0, 200)],
  [413, 'a PDF over 10 MB', () => SMALL_PDF.padEnd(10 * 2 ** 20 + 1)],
  [400, 'an empty file', () => ''],
])('%i for %s', async (status, _, make) => {
  const member = await server.member();
  expect((await member.send('POST', '/media', form(await make(), 'cv.pdf'))).status).toBe(status);
});

describe('a CV', () => {
  test('downloads under its own name, which ends in what it really is', async () => {
    const member = await server.member();
    const response = await member.fetch((await member.upload(SMALL_PDF, 'Życiorys Zoë.pdf')).url);
    expect(response.headers.get('content-disposition')).toContain(encodeURIComponent('Życiorys Zoë.pdf'));
    expect(await response.text()).toBe(SMALL_PDF);
    expect((await member.upload(SMALL_PDF, 'cv.html')).name).toBe('cv.pdf');
  });

  test('opens only for its owner and the admins that it was sent to', async () => {
    const [member, other, admin, otherAdmin] = await Promise.all([
      server.member(),
      server.member(),
      server.employer(),
      server.employer('Other Works'),
    ]);
    const [{ url }, vacancy] = [await member.upload(), await admin.publish()];
    expect((await admin.fetch(url)).status).toBe(404);
    await member.apply(vacancy, { cvUrl: url });
    const answers = await Promise.all(
      [member, admin, other, otherAdmin, server.visitor].map((client) => client.fetch(url)),
    );
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 404, 404, 401]);
    const borrowed = await other.send('POST', '/applications', {
      vacancyId: vacancy.id,
      fieldId: other.fieldId,
      cvUrl: url,
    });
    expect(borrowed.body.fields).toHaveProperty('cvUrl');
  });

  test('has signed links that only its readers get, and that expire', async () => {
    const [member, other] = await Promise.all([server.member(), server.member()]);
    const signing = `/media-links?url=${(await member.upload()).url}`;
    expect((await other.send('GET', signing)).status).toBe(404);
    const { url } = await member.get(signing);
    expect((await server.visitor.fetch(url)).status).toBe(200);
    expect((await server.visitor.fetch(`${url}x`)).ok).toBe(false);
    await server.travelTo(addMinutes(new Date(), 6));
    expect((await server.visitor.send('GET', url)).body.message).toContain('expired');
  });

  test('is swept after 30 days, unless it is in the list', async () => {
    const member = await server.member();
    const [unused, kept] = [await member.upload(), await member.upload()];
    await member.ok('POST', '/me/cvs', { url: kept.url });
    await server.travelTo(addDays(new Date(), 31));
    const answers = await Promise.all([unused, kept].map(({ url }) => server.visitor.fetch(url)));
    expect(answers.map(({ status }) => status)).toEqual([404, 401]);
  });
});
