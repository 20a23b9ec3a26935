import {
  FUNNEL_LABELS,
  INSIGHT_WEEKS,
  opportunityRoutes,
  weeklyGoal,
  type Insights,
  type ReplyRate,
} from '@rung/shared/opportunities';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  BarChart,
  ColumnChart,
  EmptyCard,
  Loaded,
  ProgressBar,
  Screen,
  StatTile,
  Text,
} from '@/components/kit';
import { NumberField } from '@/components/kit/fields';
import { RecordSection } from '@/components/tracker/record-section';
import { RecordSheet } from '@/components/tracker/record-sheet';
import { useRead, useWrite } from '@/lib/api';
import { useSchemaForm } from '@/lib/forms';
import { go } from '@/lib/navigation';
import { useWide } from '@/lib/theme';
import { formatDay } from '@/lib/time';
import { deviceTimeZone } from '@/lib/tracker';

const percent = (part: number, whole: number): string => `${Math.round((part / whole) * 100)}%`;

function GoalSheet({ goal, onClose }: { goal: number; onClose: () => void }): ReactElement {
  const form = useSchemaForm(weeklyGoal, { defaultValues: { weeklyGoal: goal } });
  const setGoal = useWrite(opportunityRoutes.setGoal, { invalidates: [opportunityRoutes.insights.path] });
  return (
    <RecordSheet
      title="Weekly goal"
      form={form}
      onSave={(body) => setGoal.submit({ body })}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="weeklyGoal"
        label="Applications a week"
        inputMode="numeric"
        autoFocus
      />
    </RecordSheet>
  );
}

function Weeks({ weeks, weeklyGoal: goal }: Insights): ReactElement {
  const [editing, setEditing] = useState(false);
  const thisWeek = weeks.at(-1)?.applied ?? 0;
  const points = weeks.map(({ startsOn, applied }, place) => ({
    label: place === weeks.length - 1 ? 'This week' : formatDay(`${startsOn}T12:00`),
    value: applied,
    tone: applied >= goal ? ('success' as const) : ('accent' as const),
  }));
  return (
    <RecordSection
      title="Applications a week"
      action={{ label: 'Change goal', onPress: () => setEditing(true) }}
    >
      <Text variant="heading">
        {thisWeek} of {goal} this week
      </Text>
      <ProgressBar
        label="This week's goal"
        fraction={thisWeek / goal}
        tone={thisWeek >= goal ? 'success' : 'accent'}
      />
      <ColumnChart label="Applications a week" points={points} goal={goal} />
      <Text variant="caption">
        The line is your goal. You met it in {weeks.filter(({ applied }) => applied >= goal).length} of the
        last {INSIGHT_WEEKS} weeks.
      </Text>
      {editing && <GoalSheet goal={goal} onClose={() => setEditing(false)} />}
    </RecordSection>
  );
}

function ReplyRates({ title, rates }: { title: string; rates: ReplyRate[] }): ReactElement {
  const points = rates.map(({ name, applied, heardBack }) => ({
    label: name,
    value: heardBack / applied,
    display: `${percent(heardBack, applied)} · ${heardBack} of ${applied}`,
  }));
  return (
    <RecordSection title={title}>
      <BarChart label={title} points={points} max={1} tone="info" />
    </RecordSection>
  );
}

function Figures({ insights }: { insights: Insights }): ReactElement {
  const { funnel } = insights;
  const wide = useWide();
  const column = wide ? 'min-w-0 flex-1 gap-4' : 'gap-4';
  const stages = (Object.keys(FUNNEL_LABELS) as (keyof typeof FUNNEL_LABELS)[]).map((stage) => ({
    label: FUNNEL_LABELS[stage],
    value: funnel[stage],
    display: stage === 'applied' ? undefined : `${funnel[stage]} · ${percent(funnel[stage], funnel.applied)}`,
    tone: stage === 'hired' ? ('success' as const) : undefined,
  }));
  if (funnel.applied === 0) {
    return (
      <>
        <EmptyCard
          icon="stats-chart-outline"
          title="Nothing to count yet"
          message="Your funnel and reply rates appear with your first application, here or elsewhere."
          action={{ label: 'Find jobs', onPress: () => go('Jobs') }}
        />
        <Weeks {...insights} />
      </>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <StatTile label="Applications" value={funnel.applied} icon="paper-plane" />
        <StatTile
          label="Reply rate"
          value={percent(funnel.heardBack, funnel.applied)}
          icon="chatbubbles"
          tone="info"
        />
        <StatTile label="Offers" value={funnel.offered} icon="gift" tone="success" />
      </View>
      <View className={wide ? 'flex-row items-start gap-4' : 'gap-4'}>
        <View className={column}>
          <Weeks {...insights} />
          <RecordSection title="Funnel">
            <BarChart label="Funnel" points={stages} />
            <Text variant="caption">
              A job counts at every stage that it reached, however it ended. Being viewed is not hearing back.
            </Text>
          </RecordSection>
        </View>
        <View className={column}>
          <ReplyRates title="Reply rate by source" rates={insights.bySource} />
          <ReplyRates title="Reply rate by field" rates={insights.byField} />
        </View>
      </View>
    </>
  );
}

export default function InsightsScreen(): ReactElement {
  const read = useRead(opportunityRoutes.insights, { query: { timeZone: deviceTimeZone() } });
  return (
    <Screen eyebrow="Your search" title="Insights" width="wide" onRefresh={read.refetch}>
      <Loaded read={read}>{(insights) => <Figures insights={insights} />}</Loaded>
    </Screen>
  );
}
