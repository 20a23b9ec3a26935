/** The picker gives a video's length in milliseconds on a phone. */
export const videoSeconds = (duration: number): number => duration / 1000;
