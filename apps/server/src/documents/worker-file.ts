/** `render/pdf.worker.ts`, which the build puts beside the server's bundle. */
export const workerFile = () => new URL('./pdf.worker.js', import.meta.url);
