export * from './AddPhotos';
export * from './FormPhotos';
export * from './KeptDraft';
export * from './Photo';
export * from './PhotoStrip';
export * from './SignaturePad';
export * from './ReportedPhotos';
