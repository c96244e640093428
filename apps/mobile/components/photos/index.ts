export * from './AddPhotos';
export * from './DraftPhotos';
export * from './Photo';
export * from './PhotoStrip';
export * from './SignaturePad';
