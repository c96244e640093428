/** `picture.worker.ts`, which the build puts beside the server's bundle. */
export const pictureWorkerFile = () => new URL('./picture.worker.js', import.meta.url);
