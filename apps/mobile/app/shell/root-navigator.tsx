import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useCrashReports } from '@/lib/crash-reports';
import { isTab, navigationRef, TABS_ROUTE } from '@/lib/navigation';
import { adoptNewRelease } from '@/lib/release';
import { usePalette, useScheme } from '@/lib/theme';
import { DECLARED_SCREENS, isOpenTo, screenNamed, useStage, type Stage } from './declared-screens';
import { FIRST_SCREENS, linkingFor, rememberAddress } from './linking';
import { GuestFrame, MemberFrame } from './frames';
import { Stack, Tabs } from './navigators';
import { ScreenHost } from './screen-host';

function TabScreens(): ReactElement {
  return (
    <Tabs.Navigator
      initialRouteName="Feed"
      backBehavior="fullHistory"
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
    >
      {DECLARED_SCREENS.filter(({ name }) => isTab(name)).map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={ScreenHost} />
      ))}
    </Tabs.Navigator>
  );
}

// The frame is drawn again after every move, and the navigators inside it need not be.
const StageScreens = memo(function StageScreens({ stage }: { stage: Stage }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={FIRST_SCREENS[stage]} screenOptions={{ headerShown: false }}>
      {stage === 'member' && <Stack.Screen name={TABS_ROUTE} component={TabScreens} />}
      {DECLARED_SCREENS.filter((declared) => !isTab(declared.name) && isOpenTo(stage, declared)).map(
        ({ name }) => (
          <Stack.Screen key={name} name={name} component={ScreenHost} />
        ),
      )}
    </Stack.Navigator>
  );
});

function StageNavigator({ stage }: { stage: Stage }): ReactElement {
  const palette = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: palette.page } }),
    [base, palette],
  );
  const linking = useMemo(() => linkingFor(stage), [stage]);
  const [current, setCurrent] = useState<string>();
  function noteCurrent(): void {
    setCurrent(navigationRef.getCurrentRoute()?.name);
    rememberAddress(navigationRef.getRootState());
  }
  useEffect(() => adoptNewRelease(), [current]);
  const Frame = stage === 'member' ? MemberFrame : GuestFrame;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (_, route) => [screenNamed(route?.name)?.title, 'Rung'].filter(Boolean).join(' · '),
      }}
      onReady={noteCurrent}
      onStateChange={noteCurrent}
    >
      <Frame current={current}>
        <StageScreens stage={stage} />
      </Frame>
    </NavigationContainer>
  );
}

/** Each stage has its own screens, and starts again from the current link. */
export function RootNavigator(): ReactElement {
  const stage = useStage();
  useCrashReports();
  return <StageNavigator key={stage} stage={stage} />;
}
