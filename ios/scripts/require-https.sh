#!/bin/sh
# Stops a release build whose server address is not https.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

# react-native-config writes this header from the settings that it compiled into the app.
if ! grep -Eq '^#define API_URL +https://[^/]' "$BUILD_DIR/GeneratedInfoPlistDotEnv.h"; then
  echo 'error: A release build needs an https API_URL in .env.' >&2
  exit 1
fi
