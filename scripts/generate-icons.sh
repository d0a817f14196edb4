#!/usr/bin/env bash
# Renders the bitmap icons from assets/icons/. Requires rsvg-convert (librsvg).
set -euo pipefail
cd "$(dirname "$0")/.."

asset_catalog=ios/Maydan/Images.xcassets

render_png() {
  local source_name=$1 width=$2 output_path=$3
  rsvg-convert --width "$width" --keep-aspect-ratio --output "$output_path" "assets/icons/$source_name.svg"
}

render_png app-icon 1024 "$asset_catalog/AppIcon.appiconset/app-icon.png"
render_png logo 240 "$asset_catalog/LaunchLogo.imageset/logo@2x.png"
render_png logo 360 "$asset_catalog/LaunchLogo.imageset/logo@3x.png"
# API levels 24 and 25 have no adaptive icons.
render_png app-icon 192 android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png
