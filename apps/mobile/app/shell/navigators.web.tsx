import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
  type RouterFactory,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Unlike `visibility`, this spares the browser styling the whole screen again at each move. */
const COVERED = '[content-visibility:hidden] [@supports_not_(content-visibility:hidden)]:invisible';

/**
 * Lays screens over each other, so that a covered list keeps its place. The library's own navigators would bring
 * 30 kB of headers, tab bars and transitions that a browser never shows here.
 */
function layeredNavigator(router: RouterFactory<NavigationState, never, object>): unknown {
  function Layers(options: { children: ReactNode }): ReactElement {
    const { state, descriptors, NavigationContent } = useNavigationBuilder(router, options);
    const showing = state.routes[state.index]?.key;
    // A tab loads when it is first opened.
    const [opened, setOpened] = useState([showing]);
    if (!opened.includes(showing)) setOpened([...opened, showing]);
    return (
      <NavigationContent>
        <View className="flex-1">
          {state.routes.map(({ key }) => (
            <View
              key={key}
              aria-hidden={key !== showing}
              className={`absolute inset-0 ${key === showing ? 'z-10' : COVERED}`}
            >
              {opened.includes(key) && descriptors[key]?.render()}
            </View>
          ))}
        </View>
      </NavigationContent>
    );
  }
  return (createNavigatorFactory(Layers) as () => unknown)();
}

export const Stack = layeredNavigator(StackRouter as never);
export const Tabs = layeredNavigator(TabRouter as never);
