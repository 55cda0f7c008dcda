#!/bin/sh
# An Xcode build phase. It lets a debug build reach the dev server over HTTP, and stops a release
# build whose server URL is unusable.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to Metro and the dev server.' "$info_plist"
  exit 0
fi

server_url=$(plutil -extract serverUrl raw -o - "$SRCROOT/../app.json")
case "$server_url" in
  *.example.com) ;;
  "https://$KORAK_SERVER_HOST") exit 0 ;;
esac
echo "error: serverUrl in app.json is $server_url. Set it to https://<your host>, then run pod install." >&2
exit 1
