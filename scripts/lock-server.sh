#!/usr/bin/env bash
# Compiles the server's lock files from server/pyproject.toml. Needs uv; arguments are passed to it.
set -euo pipefail
cd "$(dirname "$0")/../server"

options=(--quiet --universal --python-version 3.11 --custom-compile-command scripts/lock-server.sh)
uv pip compile pyproject.toml "${options[@]}" --extra dev --output-file requirements-dev.lock "$@"
# Starting from the development pins gives both files the same versions.
cp requirements-dev.lock requirements.lock
uv pip compile pyproject.toml "${options[@]}" --output-file requirements.lock
