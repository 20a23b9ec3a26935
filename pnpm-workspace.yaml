packages:
  - apps/*
  - services/*
  - packages/*
  - e2e

# `pnpm run` installs first, so one npm command works on a fresh clone.
verifyDepsBeforeRun: install
savePrefix: ''

# Each of these ships its binary in the package, or only phones home.
ignoredBuiltDependencies:
  - '@scarf/scarf'
  - '@sentry/cli'
  - bcrypt
  - esbuild
  - sharp
  - unrs-resolver
