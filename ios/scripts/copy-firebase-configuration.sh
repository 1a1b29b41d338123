#!/bin/sh
# GoogleService-Info.plist is not in git, and a missing file in "Copy Bundle Resources" fails the build.
set -eu

source_path="$SRCROOT/GoogleService-Info.plist"
bundle_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$source_path" ]; then
  cp "$source_path" "$bundle_path"
else
  rm -f "$bundle_path"
fi
