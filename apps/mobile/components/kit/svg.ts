export { Circle, Line, Polygon, Polyline, Svg } from 'react-native-svg';
