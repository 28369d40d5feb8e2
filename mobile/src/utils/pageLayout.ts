export interface Size {
  width: number;
  height: number;
}

/** In points. */
export const A4: Size = { width: 595, height: 842 };
const MARGIN = 18;

/** Where a photo lies on its page, in points: whole, undistorted, centred and as large as fits. */
export function placeOnPage(photo: Size) {
  const scale = Math.min(
    (A4.width - 2 * MARGIN) / photo.width,
    (A4.height - 2 * MARGIN) / photo.height,
  );
  const [width, height] = [photo.width * scale, photo.height * scale];
  return { x: (A4.width - width) / 2, y: (A4.height - height) / 2, width, height };
}

const shareOfWidth = (points: number) => `${((100 * points) / A4.width).toFixed(3)}%`;

/**
 * The same layout for a phone to print. iOS and Android print a CSS pixel at different sizes, so
 * every length is a share of the page's width, and no box reaches the foot of its page.
 */
export function pagesAsHtml(photos: readonly (Size & { base64: string })[]): string {
  const pages = photos.map((photo) => {
    const { x, y, width } = placeOnPage(photo);
    const place = `width:${shareOfWidth(width)};margin-left:${shareOfWidth(x)}`;
    const image = `<img style="${place}" src="data:image/jpeg;base64,${photo.base64}">`;
    return `<div style="padding-top:${shareOfWidth(y)}">${image}</div>`;
  });
  const style = `@page{size:${A4.width}pt ${A4.height}pt;margin:0}
    body{margin:0} img{display:block} div+div{page-break-before:always}`;
  return `<!DOCTYPE html><html><head><style>${style}</style></head><body>${pages.join('')}</body></html>`;
}
