"""The child process of rasterize_svg: SVG on stdin, PNG on stdout, the size as its argument."""

import sys

import resvg_py

if __name__ == "__main__":
    size_pixels = int(sys.argv[1])
    png = resvg_py.svg_to_bytes(sys.stdin.read(), width=size_pixels, height=size_pixels, dpi=96)
    sys.stdout.buffer.write(png)
