import type { Images } from './types';

export const images: Images = {
  // expo-image-picker throws the whole choice away if the browser gives no type for one file, as it may for a HEIC.
  pick: (source, several) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
      input.multiple = several && source === 'library';
      if (source === 'camera') input.setAttribute('capture', 'environment');
      const finish = () => {
        resolve(Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file), name: file.name })));
        input.remove();
      };
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      // Safari may discard an input that is not in the page before the person has chosen.
      document.body.append(input);
      input.click();
    }),

  interrupted: async () => [],

  // expo-image-manipulator first draws the photo at full size, and Safari has no canvas over 16.7 megapixels.
  async shrink({ uri }, side, quality) {
    const image = new Image();
    await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: uri }));
    const scale = Math.min(1, side / Math.max(image.naturalWidth, image.naturalHeight));
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(image.naturalWidth * scale));
    canvas.height = Math.max(1, Math.round(image.naturalHeight * scale));
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser gave no canvas');
    // A JPEG has no transparency, and would show black behind a drawing.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
    // Safari counts a canvas against the page's allowance until it is emptied.
    canvas.width = 0;
    if (!jpeg) throw new Error('The browser made no JPEG');
    return URL.createObjectURL(jpeg);
  }
};
