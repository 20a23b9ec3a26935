// npm runs this before it packs Rung or installs it from Git. pnpm runs it on every install, when nothing needs building.
import { execSync } from 'node:child_process';

if (!process.env.npm_config_user_agent?.startsWith('pnpm'))
  execSync('npm run build', { stdio: ['ignore', 2, 2] });
