import { build } from 'rolldown';
import config from '../rolldown.config';

/** Worker threads and the command run from the bundle, so tests need a fresh one. */
export default async function buildServer() {
  await build(config);
}
