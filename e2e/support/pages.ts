import { PDFDocument, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { expect } from './fixtures';

/** Gives the page a camera that sees a coloured sheet with a dark heading, or pure noise. */
export const installCamera = (page) =>
  page.addInitScript(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1500, height: 2000 });
    const pen = canvas.getContext('2d');
    globalThis.showCamera = (colour) => {
      pen.fillStyle = colour;
      pen.fillRect(0, 0, 1500, 2000);
      pen.fillStyle = 'black';
      pen.fillRect(0, 0, 1500, 200);
      if (colour !== 'noise') return;
      const noise = Uint8ClampedArray.from({ length: 1500 * 2000 * 4 }, (_, index) =>
        index % 4 === 3 || Math.random() < 0.5 ? 255 : 0,
      );
      pen.putImageData(new ImageData(noise, 1500), 0, 0);
    };
    navigator.mediaDevices.getUserMedia = async () => {
      // A canvas sends a frame only when it is drawn on.
      setInterval(() => pen.fillRect(0, 0, 1, 1), 200);
      return canvas.captureStream();
    };
  });

/** Opens the editor's camera, and takes a page of each colour. */
export async function photograph(page, colours) {
  await page.getByTestId('open-camera').click();
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('readyState', 4);
  for (const [index, colour] of colours.entries()) {
    await video.evaluate(async (element, shown) => {
      globalThis.showCamera(shown);
      for (let frame = 0; frame < 3; frame++) {
        await new Promise((resolve) => element.requestVideoFrameCallback(resolve));
      }
    }, colour);
    await page.getByTestId('shutter').click();
    await expect(page.getByText(`Pages: ${index + 1} of 20`)).toBeVisible();
  }
  await page.getByTestId('camera-done').click();
}

async function describePhoto(jpeg) {
  const { data } = await sharp(jpeg)
    .resize(20, 20, { fit: 'fill' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixel = (x, y) => [...data.subarray(3 * (20 * y + x), 3 * (20 * y + x + 1))];
  const edges = {
    top: pixel(10, 0),
    right: pixel(19, 10),
    bottom: pixel(10, 19),
    left: pixel(0, 10),
  };
  return {
    colour: ['red', 'lime', 'blue'][pixel(10, 10).findIndex((value) => value > 200)],
    heading: Object.keys(edges).find((edge) => Math.max(...edges[edge]) < 60),
  };
}

/** Each page's size in points, with the colour of its photo and the edge that has the heading. */
export async function readPdf(bytes) {
  const pdf = await PDFDocument.load(bytes);
  return Promise.all(
    pdf.getPages().map(async (page) => {
      const [photo] = page.node.Resources().lookup(PDFName.of('XObject')).values();
      return {
        size: [page.getWidth(), page.getHeight()].map(Math.round),
        ...(await describePhoto(pdf.context.lookup(photo).getContents())),
      };
    }),
  );
}
