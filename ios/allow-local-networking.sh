#!/bin/sh
# Xcode build phase: permits cleartext HTTP to the development servers, in Debug builds only.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development servers.' "$info_plist"
fi
