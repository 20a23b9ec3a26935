import { chatRoutes } from '@rung/shared/chat';
import { followRoutes } from '@rung/shared/follows';
import { appLinks } from '@rung/shared/links';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSocketStatus } from '@/lib/live';
import { enqueue, useOutboxItems } from '@/lib/outbox';
import { signOut } from '@/lib/session';
import { answerAlert, gone, launch, press, see, type } from './support/app';
import { moveApp } from './support/device';
import { intercept, sockets } from './support/network';
import { newMember, offerPhotos, sendAs } from './support/scene';

const socketIs = (status: string) => waitFor(() => expect(useSocketStatus.getState()).toBe(status));
const allSent = () => waitFor(() => expect(useOutboxItems.getState().items).toEqual([]));

async function openConversation() {
  const [member, other] = await Promise.all([newMember(), newMember({ displayName: 'Bo Chen' })]);
  const { id } = await member.call(chatRoutes.start, { body: { userId: other.id } });
  await launch(appLinks.thread(id), member);
  await screen.findByLabelText('Message');
  await socketIs('ready');
  const received = async () =>
    (await other.call(chatRoutes.messages, { params: { id }, query: { after: 0 } })).items.map(
      ({ text }) => text ?? 'a photo',
    );
  return { id, member, other, received };
}

async function say(text: string) {
  await type('Message', text);
  await press('Send message');
}

async function disconnect() {
  sockets.blocked = true;
  sockets.latest.terminate();
  await socketIs('reconnecting');
}

it('sends a message once when its echo is lost', async () => {
  const { received } = await openConversation();
  const socket = sockets.latest;
  socket.onmessage = ({ data }) => data.includes('message.new') && socket.terminate();
  await say('Just once');
  await waitFor(() => expect(sockets.latest).not.toBe(socket));
  await allSent();
  expect(await received()).toEqual(['Just once']);
  expect(await see('Just once')).toHaveLength(1);
});

it('keeps unsent messages in the outbox through a restart, where they hold nothing else up', async () => {
  const { id, other, received } = await openConversation();
  await disconnect();
  await say('On second thoughts');
  await press('Cancel Message to Bo Chen');
  await gone('Waiting to send');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('On second thoughts');
  await say('See you at nine');
  offerPhotos(1);
  await press('Send a photo');
  await screen.findByRole('button', { name: 'Cancel Photo to Bo Chen' });

  const params = { targetType: 'user', targetId: other.id };
  await enqueue(followRoutes.follow, { params }, { label: 'Following', invalidates: [] });
  await waitFor(() => expect(useOutboxItems.getState().items).toHaveLength(2));
  void signOut();
  await answerAlert('Sign out with unsent work?', 'Stay signed in');

  screen.unmount();
  sockets.blocked = false;
  await launch(appLinks.thread(id));
  await waitFor(async () => expect(await received()).toEqual(['See you at nine', 'a photo']));
  await allSent();
});

it('shows three messages from a disconnect and a fourth from the reconnect, in order and unread', async () => {
  const { id, member, other } = await openConversation();
  await moveApp('background');
  await disconnect();
  for (const text of ['Say 1', 'Say 2', 'Say 3']) await sendAs(other, id, text);
  let fourth;
  intercept(async ({ path }, forward) => {
    if (!path.endsWith('/messages')) return forward();
    const page = await (await forward()).json();
    await (fourth ??= sendAs(other, id, 'Say 4'));
    const items = page.items.map((message) => ({ ...message, createdAt: '2030-01-01T00:00:00.000Z' }));
    return new globalThis.real.Response(JSON.stringify({ ...page, items }));
  });
  sockets.blocked = false;

  // The list is drawn upside down.
  await waitFor(() =>
    expect(screen.getAllByText(/^Say \d$/).map(({ props }) => props.children)).toEqual(
      [4, 3, 2, 1].map((number) => `Say ${number}`),
    ),
  );
  await press('Back');
  await screen.findByLabelText('4 unread');
  fireEvent.press(screen.getByRole('tab', { name: /Messages/ }));
  await moveApp('active');
  await press(/^Bo Chen.*4 unread/);
  await waitFor(async () => expect(await member.call(chatRoutes.unread)).toEqual({ count: 0 }));
});
