#!/bin/sh
# An Xcode build phase. A debug build may reach the dev server over HTTP; a release needs HTTPS.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  /usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking true" \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

case "$EXPO_PUBLIC_API_URL" in
  https://?*) ;;
  *)
    echo "error: Set EXPO_PUBLIC_API_URL to the server's https:// address." >&2
    exit 1
    ;;
esac
