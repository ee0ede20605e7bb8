#!/bin/bash
# An Xcode build phase: checks API_URL, and copies the version from package.json into the built Info.plist.
set -euo pipefail
cd "$SRCROOT/.."

if [ "$CONFIGURATION" = Release ] && ! grep -Eq "^API_URL=[\"']?https://" "${ENVFILE:-.env}"; then
  echo "error: API_URL in ${ENVFILE:-.env} must use HTTPS in a release build" >&2
  exit 1
fi

version=$(plutil -extract version raw package.json)
for key in CFBundleShortVersionString CFBundleVersion; do
  plutil -replace "$key" -string "$version" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
done
