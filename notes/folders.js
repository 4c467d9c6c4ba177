export const NOTES = 'notes';
export const SAVING = 'saving';
export const READY = 'ready';
export const PREVIOUS = 'previous';

export const pathIn = (folder, fileName) => `${folder}/${fileName}`;
