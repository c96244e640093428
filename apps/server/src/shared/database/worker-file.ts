// The build puts the worker beside the server's bundle.
export const checkpointWorkerFile = () => new URL('./checkpoint.worker.js', import.meta.url);
