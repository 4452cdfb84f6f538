#!/bin/bash
# Only a debug build, which uses the emulators, may go without firebase.config.json.
set -euo pipefail
if [ "$CONFIGURATION" != Debug ]; then
  "$SRCROOT/scripts/node.sh" src/config/checkFirebaseConfig.mjs
fi
