import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { Member, SMALL_PDF } from '../client';
import { launch, scratchFolder } from '../rung-process';
import { openSocket } from '../socket-client';
import { newDatabase } from '../test-server';
import { freePorts, restartPostgres, startRedis, startS3 } from './servers';

const PATIENCE = { timeout: 60_000, interval: 100 };
const MOST_POSTS = 5000;

/** The same session, talking to another node. */
const via = (node, member) => Object.assign(Object.create(Member.prototype), member, { serverUrl: node.url });

async function expectChatToCross(sender, recipient, text) {
  const { id: threadId } = await sender.ok('POST', '/threads', { userId: recipient.id });
  const [sending, receiving] = [await openSocket(sender), await openSocket(recipient)];
  sending.send('message.send', { threadId, text });
  expect(await receiving.waitFor('message.new')).toMatchObject([{ text }]);
  expect(await receiving.waitFor('thread.updated')).toMatchObject([{ online: true }]);
  return receiving;
}

/** Posts without pause, as the app's queue does: each post keeps its key, and tries the nodes in turn until one answers. */
function keepPosting(member, nodes) {
  const load = { acknowledged: [], otherAnswers: new Set(), stopping: false };
  async function post(text) {
    for (let attempt = 0; ; attempt++) {
      const node = nodes[(load.acknowledged.length + attempt) % nodes.length];
      const answer = await via(node, member)
        .send('POST', '/posts', { text }, { 'Idempotency-Key': text })
        .catch(() => undefined);
      if (answer?.status === 201) return load.acknowledged.push(text);
      if (answer) load.otherAnswers.add(answer.status);
      if (attempt > 1000) throw new Error('The nodes did not recover.');
      await new Promise((resolve) => setTimeout(resolve, 30));
    }
  }
  const writers = Array.from({ length: 4 }, async () => {
    while (!load.stopping && load.acknowledged.length < MOST_POSTS) await post(randomUUID());
  });
  return Object.assign(load, {
    carriesOn(before = load.acknowledged.length) {
      return vi.waitUntil(() => load.acknowledged.length > before + 20, PATIENCE);
    },
    stop: () => ((load.stopping = true), Promise.all(writers)),
  });
}

test(
  'two nodes act as one, and lose or double nothing as their servers fail',
  { timeout: 400_000 },
  async () => {
    const [redis, s3, [METRICS_PORT]] = await Promise.all([startRedis(), startS3(), freePorts(1)]);
    const shared = {
      ...redis.env,
      ...s3.env,
      DATABASE_URL: await newDatabase(process.env.TEST_DATABASE_URL),
      TOKEN_SECRET: 'the same secret on every node of this test',
      RATE_LIMITS: 'on',
      LOG_LEVEL: 'silent',
    };
    const start = (own = {}) => launch({ ...shared, DATA_DIR: scratchFolder(), ...own }).ready();
    const nodes = await Promise.all([start(), start({ METRICS_PORT })]);
    const [first, second] = nodes;
    const [ada, ben] = [await first.member(), await second.member()];

    const { url } = await ada.upload();
    expect(await via(second, ada).get(url)).toBe(SMALL_PDF);
    const range = await via(second, ada).send('GET', url, undefined, { range: 'bytes=1-3' });
    expect(range).toMatchObject({ status: 206, body: 'PDF' });
    expect(await via(second, ada).get('/me/data.zip')).toContain(SMALL_PDF);

    const bensSocket = await expectChatToCross(ada, ben, 'Across nodes');
    const bensSession = await second.visitor.ok('POST', '/auth/signin', ben.credentials);
    await via(first, ben).ok('POST', '/auth/signout');
    expect(await bensSocket.closed).toBe(4401);

    const guess = (node) =>
      node.visitor.send('POST', '/auth/signin', { email: 'nobody@example.com', password: 'guess' });
    for (let count = 0; count < 15; count++) await guess(first);
    expect((await guess(second)).status).toBe(429);

    const load = keepPosting(ada, nodes);
    for (const fail of [() => first.stop('SIGKILL'), redis.restart, restartPostgres]) {
      await load.carriesOn();
      await fail();
    }
    await load.carriesOn();
    await load.stop();

    const replacement = await start();
    const stored = await via(replacement, ada).all('/feed?limit=100');
    expect(stored.map(({ text }) => text).sort()).toEqual(load.acknowledged.sort());
    expect([...load.otherAnswers].filter((status) => status !== 503)).toEqual([]);
    await expectChatToCross(
      via(replacement, ada),
      new Member(second.url, ben.credentials, bensSession),
      'After it all',
    );

    const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
    expect(metrics).toContain('rung_request_seconds_count{method="POST",route="/api/v1/posts",status="201"}');
  },
);
