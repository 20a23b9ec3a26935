import type { SuggestedJob } from '@rung/shared/jobs';
import type { ReactElement } from 'react';
import { Button, Icon, Text } from '@/components/kit';
import { dismissSuggestion } from '@/lib/jobs';
import { JobCard } from './job-card';

interface SuggestedJobCardProps {
  job: SuggestedJob;
  selected?: boolean;
  onPress?: () => void;
}

export function SuggestedJobCard({ job, ...card }: SuggestedJobCardProps): ReactElement {
  return (
    <JobCard
      {...card}
      job={job}
      footer={
        <>
          <Icon name="sparkles" size={14} tone="accent" />
          <Text variant="small" tone="body" numberOfLines={2} className="flex-1">
            {job.reason}
          </Text>
          <Button
            label="Not for me"
            spokenLabel={`Not for me: ${job.title}`}
            variant="ghost"
            size="small"
            className="-my-1.5 -mr-3"
            onPress={() => dismissSuggestion(job)}
          />
        </>
      }
    />
  );
}
