packages:
  - apps/*
  - services/*
  - packages/*
  - e2e
  - bench

# `pnpm run` installs first, so one npm command works on a fresh clone.
verifyDepsBeforeRun: install
# An install from Git starts with npm's own node_modules, which pnpm must replace unasked.
confirmModulesPurge: false
savePrefix: ''

# Each of these ships its binary in the package, or only phones home.
ignoredBuiltDependencies:
  - '@scarf/scarf'
  - '@sentry/cli'
  - bcrypt
  - esbuild
  - sharp
  - unrs-resolver
