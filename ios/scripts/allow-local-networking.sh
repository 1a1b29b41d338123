#!/bin/sh
# Info.plist allows HTTPS only. A debug build also needs HTTP to Metro and the development API.
set -eu

[ "$CONFIGURATION" = Debug ] || exit 0

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist_path"
plutil -replace NSLocalNetworkUsageDescription -string "Connects to the development server." "$plist_path"
