#!/bin/sh
# Stops a release build that lacks an https server address, or the operator's name or contact.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

# react-native-config writes this header from the settings that it compiled into the app.
require() {
  grep -Eq "^#define $1 +$2" "$BUILD_DIR/GeneratedInfoPlistDotEnv.h" && return
  echo "error: A release build needs $3 in .env." >&2
  exit 1
}

require API_URL 'https://[^/]' 'an https API_URL'
require OPERATOR_NAME '[^[:space:]]' OPERATOR_NAME
require OPERATOR_CONTACT '[^[:space:]]' OPERATOR_CONTACT
