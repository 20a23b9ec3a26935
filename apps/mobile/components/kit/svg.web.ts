// A browser draws these itself, from the same props, and is spared the library.
export const Svg = 'svg';
export const Circle = 'circle';
export const Line = 'line';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
