import { appLinks } from '@rung/shared/links';
import type { VerificationRequest } from '@rung/shared/organizations';
import type { ReactElement } from 'react';
import { useAnswerVerification } from '@/lib/safety';
import { formatAgo } from '@/lib/time';
import { Button, Card, Text } from '../kit';
import { Byline } from '../posts/byline';

export function VerificationCard({ request }: { request: VerificationRequest }): ReactElement {
  const { id: orgId, name, logoUrl, website } = request.organization;
  const answer = useAnswerVerification();
  const give = (granted: boolean): void => answer.send({ params: { orgId }, body: { granted } });
  return (
    <Card
      stripe="accent"
      footer={
        <>
          <Button
            label="Turn down"
            spokenLabel={`Turn down ${name}`}
            size="small"
            variant="secondary"
            onPress={() => give(false)}
          />
          <Button label="Verify" spokenLabel={`Verify ${name}`} size="small" onPress={() => give(true)} />
        </>
      }
    >
      <Byline
        name={name}
        imageUrl={logoUrl}
        detail={website ?? 'No website'}
        path={appLinks.organization(orgId)}
        organization
      />
      <Text selectable>{request.note}</Text>
      <Text selectable variant="caption">
        {request.requesterName}, {request.requesterEmail} · {formatAgo(request.createdAt)}
      </Text>
    </Card>
  );
}
