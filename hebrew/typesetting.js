// The room that Ezra SIL's marks need, in ems, on screen and on paper.

export const LINE_HEIGHT = 1.7;

/** A mark's ink can stand this far outside its word. */
export const OVERHANG = 0.4;
