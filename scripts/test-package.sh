#!/usr/bin/env bash
# Checks that `npm pack`, and an install from Git, each give a working `rung serve` outside the checkout.
# The install from Git takes what is committed.
set -euo pipefail
checkout=$(cd "$(dirname "$0")/.." && pwd)
scratch=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server" 2>/dev/null; rm -rf "$scratch"' EXIT

check_install() {
  cd "$(mktemp -d "$scratch/install-XXXX")"
  npm init --yes >/dev/null
  SCARF_ANALYTICS=false npm install --loglevel=error "$1"
  PORT=0 node_modules/.bin/rung serve --sample >log &
  server=$!
  until grep -q 'running at' log; do kill -0 "$server" && sleep 1; done
  address=$(grep -o 'http://[^ ]*' log)

  curl -fsS "$address/api/v1/auth/samples" | grep -q seeker
  script=$(curl -fsS "$address/jobs" | grep -o '/_expo/static/js/web/index-[^"]*')
  font=$(curl -fsS "$address$script" | grep -o '/assets/[^"]*\.ttf' | sed -n 1p)
  curl -fsS -o /dev/null "$address$font"

  kill "$server" && wait "$server"
  server=
  echo "Works: $1"
}

check_install "$scratch/$(cd "$checkout" && npm pack --silent --pack-destination "$scratch")"
check_install "git+file://$checkout"
