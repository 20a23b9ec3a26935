import type { FollowTarget } from '@rung/shared/follows';
import type { ReactElement } from 'react';
import { useOnline } from '@/lib/api';
import { useFollowing } from '@/lib/follows';
import { Button, type ButtonProps } from '../kit';

interface FollowButtonProps extends FollowTarget, Pick<ButtonProps, 'size' | 'className'> {
  name: string;
  /** What the server last said. Leave it out for a suggestion, which starts unfollowed. */
  following?: boolean;
}

export function FollowButton({
  targetType,
  targetId,
  name,
  following: known,
  size = 'small',
  className,
}: FollowButtonProps): ReactElement {
  const { following, waiting, toggle } = useFollowing({ targetType, targetId }, name, known);
  const held = !useOnline() && waiting;
  const label = following ? 'Following' : 'Follow';
  return (
    <Button
      label={label}
      spokenLabel={`${label} ${name}${held ? ', waiting to send' : ''}`}
      icon={held ? 'time-outline' : following ? 'checkmark' : 'add'}
      variant={following ? 'secondary' : 'tinted'}
      size={size}
      className={className}
      onPress={toggle}
    />
  );
}
