#!/bin/sh
# Lets a debug build reach Metro and a local server. Other builds keep the default: https only.
set -eu

[ "$CONFIGURATION" = Debug ] || exit 0

plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
