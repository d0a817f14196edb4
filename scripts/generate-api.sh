#!/usr/bin/env bash
# Writes server/openapi.json and the app's API types. With --check, fails if either is stale.
set -euo pipefail
cd "$(dirname "$0")/.."

if [ "${1:-}" = --check ]; then
  poetry -C server run python -m dev.export_openapi | diff - server/openapi.json >/dev/null ||
    { echo 'server/openapi.json is stale: run `npm run generate:api`' >&2; exit 1; }
else
  openapi_document=$(poetry -C server run python -m dev.export_openapi)
  printf '%s\n' "$openapi_document" >server/openapi.json
fi
npx openapi-typescript server/openapi.json --output src/api/schema.d.ts --default-non-nullable=false "$@"
