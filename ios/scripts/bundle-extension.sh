#!/bin/bash
# Makes an extension's JavaScript and puts it in the bundle that Xcode is building.
set -euo pipefail
"$SRCROOT/scripts/node.sh" extensions/build.ts "$1"
destination="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mkdir -p "$destination"
cp -R "$SRCROOT/../extensions/build/$1/." "$destination"
