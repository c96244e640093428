// The build puts each worker beside the server's bundle.
export const workbookWorkerFile = () => new URL('./workbook.worker.js', import.meta.url);
export const encodingWorkerFile = () => new URL('./encoding.worker.js', import.meta.url);
