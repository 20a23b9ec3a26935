import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette, useWide } from '@/lib/theme';
import { Card, Icon, Text, type IconName } from '../kit';
import { Wordmark } from '../kit/wordmark';

const PROMISES: [IconName, string][] = [
  ['albums-outline', 'One tracker for every job that you pursue, here or elsewhere.'],
  ['time-outline', 'A date by which each employer has promised to answer.'],
  ['git-compare-outline', 'Matches that show both sides the same reasons.'],
];

function Hero({ wide, slogan = true }: { wide: boolean; slogan?: boolean }): ReactElement {
  const { brand, navy } = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View
      className={wide ? 'flex-1 justify-center p-16' : 'px-6 pb-14'}
      style={!wide && { paddingTop: top + 24 }}
    >
      <LinearGradient
        colors={[brand, navy]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="w-full max-w-md gap-5 self-center">
        <Wordmark onDark />
        {slogan && (
          <Text variant={wide ? 'display' : 'title'} tone="white">
            A job search where{'\n'}nothing disappears.
          </Text>
        )}
        {wide &&
          PROMISES.map(([icon, promise]) => (
            <View key={icon} className="flex-row items-center gap-3">
              <View className="h-10 w-10 items-center justify-center rounded-md bg-white/10">
                <Icon name={icon} tone="white" />
              </View>
              <Text tone="white" className="flex-1">
                {promise}
              </Text>
            </View>
          ))}
      </View>
    </View>
  );
}

interface WelcomeFrameProps {
  title: string;
  subtitle: string;
  children: ReactNode;
  /** Under the card. */
  below?: ReactNode;
  /** For a long form, which needs a phone's height more than the slogan does. */
  tall?: boolean;
}

/** The frame of the screens that come before the app: a card over the brand's gradient. */
export function WelcomeFrame({ title, subtitle, children, below, tall }: WelcomeFrameProps): ReactElement {
  const wide = useWide();
  return (
    <View className="flex-1 flex-row bg-page">
      <StatusBar style="light" />
      {wide && <Hero wide />}
      <ScrollView
        className="flex-1"
        contentContainerClassName={wide ? 'grow justify-center py-8' : 'pb-8'}
        keyboardShouldPersistTaps="handled"
      >
        {!wide && <Hero wide={false} slogan={!tall} />}
        <View className={`w-full max-w-[480px] gap-4 self-center px-4 ${wide ? '' : '-mt-8'}`}>
          <Card flush>
            <View className="gap-4 p-5">
              <View className="gap-1">
                <Text variant="title" level={1}>
                  {title}
                </Text>
                <Text tone="muted">{subtitle}</Text>
              </View>
              {children}
            </View>
          </Card>
          {below}
        </View>
      </ScrollView>
    </View>
  );
}
