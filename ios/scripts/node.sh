#!/bin/bash
# Runs one of the project's scripts from the repository's root, with the Node that .xcode.env names.
set -e
source "$SRCROOT/.xcode.env"
if [ -f "$SRCROOT/.xcode.env.local" ]; then
  source "$SRCROOT/.xcode.env.local"
fi
cd "$SRCROOT/.."
exec "${NODE_BINARY:?is not set: name your Node in ios/.xcode.env.local}" --import tsx "$@"
