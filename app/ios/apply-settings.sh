#!/bin/sh
# A build phase: the parts of the app that depend on settings or on the configuration.
set -eu

app="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and a development server speak plain HTTP on the local network.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Reaches your development server.' "$plist"
elif [ -z "${APP_LINK_HOST:-}" ] || ! grep -Eq "\"https://$APP_LINK_HOST[\":/]" "$SRCROOT/../app.json"; then
  echo 'error: A release needs an https:// "serverUrl" in app/app.json. Set it, then run pod install.' >&2
  exit 1
fi

if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$app/"
else
  rm -f "$app/GoogleService-Info.plist"
fi
