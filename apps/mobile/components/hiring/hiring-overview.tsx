import { APPLICATION_STATUS_LABELS, APPLICATION_STATUSES } from '@rung/shared/applications';
import { countOf, describeWorkload, DUE_SOON_DAYS, type HiringOverview } from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  BarChart,
  Button,
  Card,
  IconRow,
  Loaded,
  SectionHeading,
  StatTile,
  STATUS_TONES,
} from '@/components/kit';
import { NextUpList } from '@/components/tracker/next-up-list';
import { useHiringOverview } from '@/lib/hiring';
import { useNamesHidden } from '@/lib/hiring/hidden-names';
import { openPath } from '@/lib/navigation';
import { useWide } from '@/lib/theme';

const MOST_LISTED = 3;
const STAGES = APPLICATION_STATUSES.filter((status) => status !== 'withdrawn');

function Figures({ overview }: { overview: HiringOverview }): ReactElement | null {
  const { unopened, dueSoon, overdue, interviews, openOffers, pipeline, pressing } = overview;
  // On a phone, the details would push the vacancies two screens down.
  const [unfolded, setUnfolded] = useState(false);
  const wide = useWide();
  const namesHidden = useNamesHidden();
  if (!wide && countOf(pipeline, STAGES) === 0) return null;
  const stages = STAGES.map((status) => ({
    label: APPLICATION_STATUS_LABELS[status],
    value: pipeline[status],
    tone: STATUS_TONES[status],
  }));
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <StatTile label="New applicants" value={unopened} icon="person-add-outline" />
        <StatTile
          label={`Replies due in ${DUE_SOON_DAYS} days`}
          value={dueSoon}
          icon="time-outline"
          tone="warning"
        />
        <StatTile
          label="Replies overdue"
          value={overdue}
          icon="alert-circle-outline"
          tone={overdue > 0 ? 'danger' : 'muted'}
        />
        <StatTile label="Interviews this week" value={interviews} icon="calendar-outline" tone="info" />
        <StatTile label="Offers out" value={openOffers} icon="ribbon-outline" tone="success" />
      </View>
      {!wide && (
        <Button
          label={unfolded ? 'Hide details' : 'Waiting list and pipeline'}
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          variant="ghost"
          size="small"
          className="-my-2"
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {(wide || unfolded) && !namesHidden && <NextUpList side="admin" />}
      {(wide || unfolded) && (
        <View className="flex-row flex-wrap gap-3">
          {pressing.length > 0 && (
            <Card flush className="shrink grow basis-80">
              <View className="px-4 pt-4">
                <SectionHeading title="Waiting for you" />
              </View>
              {pressing.slice(0, MOST_LISTED).map((vacancy) => (
                <IconRow
                  key={vacancy.id}
                  label={vacancy.title}
                  detail={describeWorkload(vacancy)}
                  onPress={() => openPath(appLinks.repliesOwed(vacancy.id))}
                />
              ))}
            </Card>
          )}
          <Card className="shrink grow basis-80">
            <SectionHeading title="Pipeline" />
            <BarChart label="Applicants by status" points={stages} />
          </Card>
        </View>
      )}
    </View>
  );
}

/** What is waiting across an organization's vacancies. On a phone it waits for the first applicant. */
export function HiringOverviewPanel({ orgId }: { orgId: string }): ReactElement {
  return (
    <Loaded read={useHiringOverview(orgId)} skeletonRows={1}>
      {(overview) => <Figures overview={overview} />}
    </Loaded>
  );
}
