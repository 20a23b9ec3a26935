import { addDays, addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { useServer } from '../../test/test-server';

const server = useServer({ RATE_LIMITS: 'on' });
const post = (path, body, headers?) => server.visitor.send('POST', path, body, headers);
const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });
const readMe = async (accessToken) =>
  (await server.visitor.send('GET', '/me', undefined, { authorization: `Bearer ${accessToken}` })).status;

test('an address is one account whatever its letter case or surrounding spaces', async () => {
  const { body } = await post('/auth/signup', { email: ' Ada@Example.com ', password: 'long enough' });
  expect(body.user).toMatchObject({ email: 'ada@example.com', onboarded: false });

  const again = await post('/auth/signup', { email: 'ADA@example.com', password: 'another one' });
  expect(again).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  const signedIn = await post('/auth/signin', { email: 'ada@EXAMPLE.com ', password: 'long enough' });
  expect(signedIn.body.user.id).toBe(body.user.id);
});

test('bad input is refused in plain words beside its field', async () => {
  expect((await post('/auth/signup', { email: 'ada', password: 'short' })).body.fields).toEqual({
    email: 'Enter an email address, such as name@example.com.',
    password: 'Use at least 8 characters.',
  });
  const long = await post('/auth/signup', { email: 'long@example.com', password: 'é'.repeat(37) });
  expect(long.body.fields.password).toMatch(/shorter password/);
});

test('a wrong password and an unknown address get the same answer, and guessing is slowed', async () => {
  const { credentials } = await server.member();
  const guess = (email) => post('/auth/signin', { email, password: 'not the one' });
  expect((await guess(credentials.email)).body).toEqual((await guess('nobody@example.com')).body);

  await Promise.all(Array.from({ length: 14 }, () => guess(credentials.email)));
  const slowed = await guess(credentials.email);
  expect(slowed.status).toBe(429);
  expect(Number(slowed.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('a refresh token works until its successor is used, and reuse after that ends the session', async () => {
  const { refreshToken: first } = await server.member();
  await refresh(first); // Its reply is lost.
  const second = (await refresh(first)).body.refreshToken;
  const third = (await refresh(second)).body;
  expect(await readMe(third.accessToken)).toBe(200);

  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(third.refreshToken)).status).toBe(401);
  expect(await readMe(third.accessToken)).toBe(401);
});

test('signing out ends that session at once, and no other', async () => {
  const member = await server.member();
  const other = (await post('/auth/signin', member.credentials)).body;
  await member.ok('POST', '/auth/signout');

  expect(await readMe(member.accessToken)).toBe(401);
  expect((await refresh(member.refreshToken)).status).toBe(401);
  expect(await readMe(other.accessToken)).toBe(200);
});

test('a browser gets its refresh token only in an httpOnly cookie', async () => {
  const { credentials } = await server.member();
  const signedIn = await post('/auth/signin', { ...credentials, cookie: true });
  const cookie = signedIn.headers.get('set-cookie');
  expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);

  const renewed = await post('/auth/refresh', {}, { cookie: cookie.split(';')[0] });
  expect(await readMe(renewed.body.accessToken)).toBe(200);
  expect([signedIn.body.refreshToken, renewed.body.refreshToken]).toEqual([undefined, undefined]);
});

test('an access token lasts 15 minutes, and an unused session 60 days', async () => {
  const { accessToken, refreshToken } = await server.member();
  await server.travelTo(addMinutes(new Date(), 16));
  expect(await readMe(accessToken)).toBe(401);
  await server.travelTo(addDays(new Date(), 61));
  expect((await refresh(refreshToken)).status).toBe(401);
});

test('a server without sample data offers no accounts', async () => {
  expect(await server.visitor.get('/auth/samples')).toEqual({ accounts: [] });
});
