export const videoSeconds = (duration: number): number => duration;
