import { PRESENCE_PERIODS, type PresencePeriod } from '@rung/shared/presence';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PeopleToFollow } from '@/components/follows/follow-suggestions';
import { Loaded, Screen, SegmentedTabs } from '@/components/kit';
import { FeaturedItems } from '@/components/presence/featured-items';
import { BestPosts, FiguresPanel } from '@/components/presence/figures-panel';
import { GroupsToJoin, PeopleToAsk } from '@/components/presence/next-steps';
import { PublicPageCard } from '@/components/presence/public-page-card';
import { SkillsInDemand } from '@/components/presence/skills-in-demand';
import { invalidate } from '@/lib/api';
import { usePresenceFigures } from '@/lib/presence';
import { useMember } from '@/lib/session';
import { useWide } from '@/lib/theme';

const PERIODS = PRESENCE_PERIODS.map((days) => ({ value: days, label: `${days} days` }));

export default function PresenceScreen(): ReactElement {
  const member = useMember();
  const wide = useWide();
  const [period, setPeriod] = useState<PresencePeriod>(30);
  const figures = usePresenceFigures(period);
  return (
    <Screen
      eyebrow="Network"
      title="Presence"
      width="wide"
      onRefresh={() => invalidate(['/me', `/users/${member.id}`])}
    >
      <View className={wide ? 'flex-row items-start gap-6' : 'gap-4'}>
        <View className={wide ? 'flex-[3] gap-4' : 'gap-4'}>
          <SegmentedTabs label="Period" options={PERIODS} value={period} onChange={setPeriod} />
          <Loaded read={figures}>
            {(loaded) => (
              <>
                <FiguresPanel figures={loaded} />
                <BestPosts posts={loaded.bestPosts} />
              </>
            )}
          </Loaded>
          {wide && <SkillsInDemand />}
        </View>
        <View className={wide ? 'flex-[2] gap-4' : 'gap-4'}>
          <FeaturedItems userId={member.id} invites />
          <PublicPageCard />
          <PeopleToAsk />
          {!wide && <SkillsInDemand />}
          <PeopleToFollow limit={3} />
          <GroupsToJoin />
        </View>
      </View>
    </Screen>
  );
}
