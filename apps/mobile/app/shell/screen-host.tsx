import { useRoute } from '@react-navigation/native';
import { Component, Suspense, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorCard, Glow, Screen, Skeleton } from '@/components/kit';
import { reportCrash } from '@/lib/crash-reports';
import { reloadScripts } from '@/lib/release';
import { screenNamed } from './declared-screens';

class CrashBoundary extends Component<{ children: ReactNode }, { error?: Error }> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  // A screen's script that failed to load is only asked for again by a new page.
  private readonly retry = (): void => {
    reloadScripts();
    this.setState({ error: undefined });
  };

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen>
        <ErrorCard error={this.state.error} onRetry={this.retry} />
      </Screen>
    );
  }
}

const LOADING = (
  <Screen>
    <Skeleton />
  </Screen>
);

/** Loads a declared screen and gives it its link's parameters as props. */
export function ScreenHost(): ReactElement {
  const { name, params } = useRoute();
  const declared = screenNamed(name);
  // The tap is answered with a frame first. A Suspense fallback would also hold the screen back for 300 ms.
  const entered = useDeferredValue(true, false);
  return (
    <View className="flex-1 bg-page">
      <Glow />
      <CrashBoundary>
        <Suspense fallback={LOADING}>
          {entered && declared ? <declared.Component {...params} /> : LOADING}
        </Suspense>
      </CrashBoundary>
    </View>
  );
}
