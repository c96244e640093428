/** `workbook.worker.ts`, which the build puts beside the server's bundle. */
export const workbookWorkerFile = () => new URL('./workbook.worker.js', import.meta.url);
