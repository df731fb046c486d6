export interface CanvasCamera {
  /** Holds a picture in front of the lens. */
  show: (pictureUrl: string) => Promise<void>;
  open: () => MediaStream;
}

/**
 * A camera whose frames come from a canvas, so the app really decodes, photographs and films them.
 * Browser tests send this function to the page as text, so it refers to nothing outside itself.
 */
export function createCanvasCamera(): CanvasCamera {
  const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 720 });
  const context = canvas.getContext('2d', { alpha: false });
  let shown: CanvasImageSource = canvas;
  return {
    async show(pictureUrl) {
      const picture = Object.assign(new Image(), { src: pictureUrl });
      await picture.decode();
      shown = await createImageBitmap(picture);
    },
    open() {
      const stream = canvas.captureStream();
      // A canvas gives a frame only when it is drawn on.
      const timer = setInterval(() => {
        // The picture sways as a hand does, so no two photos are the same file, which the gateway would flag.
        const [x, y] = [Math.sin(Date.now() / 700) * 4 - 4, Math.sin(Date.now() / 1130) * 3 - 3];
        if (stream.active) context?.drawImage(shown, x, y, canvas.width + 8, canvas.height + 6);
        else clearInterval(timer);
      }, 100);
      return stream;
    },
  };
}
