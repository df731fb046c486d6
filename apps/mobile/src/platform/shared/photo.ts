interface Size {
  width: number;
  height: number;
}

export const jpegQuality = 0.8;

/** Keeps the proportions, and never enlarges. */
export function shrinkTo(longEdgePx: number, { width, height }: Size): Size {
  const scale = Math.min(1, longEdgePx / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
