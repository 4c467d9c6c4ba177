const STORAGE_FULL = 'storage full';

// A full disk has no error code of its own. These are Android's and iOS's words for it.
const NO_SPACE = /ENOSPC|No space left|enough space|out of space/i;

/** A failure in words for the user. Expo's own errors end with their root cause. */
export const causeOf = (error) => {
  const message = String(error?.message || error);
  return NO_SPACE.test(message) ? STORAGE_FULL : message.split('Caused by: ').pop();
};

/** The phone reports no error when the disk fills in the middle of a write. */
export const checkWritten = (size, bytes) => {
  if (size !== bytes.length) throw new Error(STORAGE_FULL);
};

/** For a step whose failure must not stop the steps after it. */
export const ignore = () => {};
