#!/bin/sh
# Renders the committed PNG files. It needs rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")"

# Arguments: logo size in pixels, background, output file.
render_logo() {
  rsvg-convert --width "$1" logo.svg |
    convert - -background "$2" -gravity center -extent 1024x1024 -strip "PNG32:$3"
}

render_logo 1024 '#172033' icon.png
# The App Store refuses an icon with an alpha channel.
convert icon.png -alpha off -strip PNG24:icon.png
# Android masks these to a circle of 61% and 67% of their width.
render_logo 660 none adaptive-icon.png
render_logo 960 none splash-icon.png
convert adaptive-icon.png -fill white -colorize 100 -strip PNG32:adaptive-icon-monochrome.png

# Arguments: name, diameter in points, fill colour, outline colour, outline width in points.
render_marker() {
  for scale in 1 2 3; do
    suffix=$([ "$scale" = 1 ] || echo "@${scale}x")
    rsvg-convert --zoom "$scale" --output "markers/$1$suffix.png" <<SVG
<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48">
  <circle cx="24" cy="24" r="$(($2 / 2))" fill="$3" stroke="$4" stroke-width="$5" />
</svg>
SVG
  done
}

# The transparent margin makes each marker a 48-point touch target.
render_marker close-overtake 20 '#C5352F' '#FFFFFF' 3
render_marker fall 20 '#000000' '#FFFFFF' 3
render_marker overtake 10 '#FFFFFF' '#626C7E' 2
render_marker start 12 '#FFFFFF' '#2F59D6' 3
render_marker end 16 '#2F59D6' '#FFFFFF' 2
render_marker selection 24 '#2F59D6' '#FFFFFF' 4
