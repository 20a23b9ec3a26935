#!/usr/bin/env bash
# Runs a command beside a throwaway PostgreSQL server, whose address it gets in TEST_DATABASE_URL.
set -euo pipefail

programs=$(find /usr/lib/postgresql -maxdepth 2 -name bin 2>/dev/null | sort -V | tail -n 1 || true)
programs=${programs:-$(pg_config --bindir)}
folder=$(mktemp -d)
as_owner=()
if [ "$(id -u)" = 0 ]; then # PostgreSQL refuses to run as root.
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
postgres_tool() { (cd "$folder" && ${as_owner[@]+"${as_owner[@]}"} "$programs/$1" "${@:2}" >/dev/null); }
trap 'postgres_tool pg_ctl -D data -m immediate stop; rm -rf "$folder"' EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
postgres_tool initdb -D data -U rung -A trust -E UTF8 --locale=C.UTF-8 --no-sync
postgres_tool pg_ctl -D data -l log -w start \
  -o "-p $port -k $folder -c listen_addresses=127.0.0.1 -c max_connections=200 -c shared_buffers=512MB"

export TEST_DATABASE_URL="postgres://rung@127.0.0.1:$port/postgres"
export TEST_DATABASE_RESTART="cd $folder && ${as_owner[*]-} $programs/pg_ctl -D data -l log -m immediate -w restart"
"$@"
