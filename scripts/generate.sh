#!/usr/bin/env bash
# Writes server/openapi.json, then the app's API types and bundled data and licences in src/generated.
set -euo pipefail
cd "$(dirname "$0")/.."

(cd server && .venv/bin/python -m dev.generate)
# A request field with a default is optional; response fields are all marked as required.
node_modules/.bin/openapi-typescript server/openapi.json --default-non-nullable=false \
  --output src/generated/api.ts
node_modules/.bin/tsx scripts/generateLicenses.ts
