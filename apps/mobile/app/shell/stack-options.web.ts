import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

// Otherwise a covered screen is taken out of the layout, and its list loses its place.
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};
