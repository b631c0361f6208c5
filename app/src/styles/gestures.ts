/** Two taps lifted within this time, and this many points of each other, are one double tap. */
export const DOUBLE_TAP = {ms: 400, distance: 32};
