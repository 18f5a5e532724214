import type { Page } from 'playwright-core';

/** Out of 255. It allows for rounding in blends. */
const MAX_STRAY_LEVEL = 4;

/** Decodes `image` in `page` and counts the pixels that are not red or black. */
export const countNonRedPixels = (page: Page, image: Buffer): Promise<number> =>
  page.evaluate(
    async ({ imageUrl, maxLevel }) => {
      const bitmap = await createImageBitmap(
        await (await fetch(imageUrl)).blob(),
      );
      const context = new OffscreenCanvas(
        bitmap.width,
        bitmap.height,
      ).getContext('2d');
      if (!context) throw new Error('No 2D canvas context');
      context.drawImage(bitmap, 0, 0);
      const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);

      let pixelCount = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        const strayLevel = Math.max(
          data[offset + 1] ?? 0,
          data[offset + 2] ?? 0,
        );
        if (strayLevel > maxLevel) pixelCount += 1;
      }
      return pixelCount;
    },
    {
      imageUrl: `data:image/png;base64,${image.toString('base64')}`,
      maxLevel: MAX_STRAY_LEVEL,
    },
  );
