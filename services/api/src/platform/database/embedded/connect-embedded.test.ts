import { expect, test } from 'vitest';
import { connectEmbedded } from './connect-embedded';

test('the embedded database keeps nothing of the answers that it has given', async () => {
  const { pool, close } = await connectEmbedded(null);
  async function megabytesHeldAfterReading(megabytes) {
    for (let read = 0; read < megabytes; read++) {
      await pool.query(`select repeat(repeat('x', 1000), 1000)`);
      // Other files have grown this heap, so it would let hundreds of dropped answers pile up.
      if (read % 25 === 0) globalThis.gc();
    }
    return process.memoryUsage.rss() / 1e6;
  }
  const before = await megabytesHeldAfterReading(50);
  const after = await megabytesHeldAfterReading(800).finally(close);
  expect(after - before).toBeLessThan(300);
});
