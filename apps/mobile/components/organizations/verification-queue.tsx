import type { VerificationRequest } from '@rung/shared/organizations';
import type { ReactElement, ReactNode } from 'react';
import { Button, Card, PagedList, Prose, Text } from '@/components/kit';
import { go } from '@/lib/navigation';
import { useVerificationQueue, useVerificationWrite } from '@/lib/organizations';
import { formatAgo } from '@/lib/time';

function RequestCard({ request }: { request: VerificationRequest }): ReactElement {
  const { id: orgId, name, website } = request.organization;
  const answer = useVerificationWrite('answer');
  const decide = (granted: boolean) => (): void => answer.send({ params: { orgId }, body: { granted } });
  return (
    <Card
      stripe="info"
      label={`Open ${name}`}
      onPress={() => go('Organization', { orgId })}
      footer={
        <>
          <Button
            label="Turn down"
            spokenLabel={`Turn down ${name}`}
            variant="secondary"
            size="small"
            onPress={decide(false)}
          />
          <Button label="Verify" spokenLabel={`Verify ${name}`} size="small" onPress={decide(true)} />
        </>
      }
    >
      <Text variant="heading">{name}</Text>
      <Text variant="caption">
        {[request.requesterName, request.requesterEmail, website, formatAgo(request.createdAt)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Prose text={request.note} />
    </Card>
  );
}

/** The moderators' list of requests for the Verified mark. */
export function VerificationQueue({ header }: { header: ReactNode }): ReactElement {
  return (
    <PagedList
      list={useVerificationQueue()}
      keyOf={({ organization }) => organization.id}
      renderItem={(request) => <RequestCard request={request} />}
      header={header}
      empty={{
        icon: 'ribbon-outline',
        title: 'No requests yet',
        message: 'Organizations that ask to be verified will appear here.',
      }}
    />
  );
}
