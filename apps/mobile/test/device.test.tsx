import { appLinks } from '@rung/shared/links';
import { postRoutes } from '@rung/shared/posts';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { KeyboardAvoidingView, Modal, Platform, RefreshControl, StyleSheet, TextInput } from 'react-native';
import { DECLARED_SCREENS, isOpenTo } from '@/app/shell/declared-screens';
import { stateForPath } from '@/app/shell/linking';
import { useSocketStatus } from '@/lib/live';
import { navigationRef } from '@/lib/navigation';
import { gone, launch, press, see, type } from './support/app';
import { followLink, moveApp, pressSystemBack, setKeyboard } from './support/device';
import { sockets } from './support/network';
import { newMember } from './support/scene';

const showing = (name: string) => waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));

/** The room that the views around an element leave on one side of it. */
function paddingAround(element, side: string): number {
  const own = typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.[`padding${side}`];
  return (own || 0) + (element.parent ? paddingAround(element.parent, side) : 0);
}

it('has a link for every screen', () => {
  for (const declared of DECLARED_SCREENS) {
    const stage = (['member', 'newcomer', 'guest'] as const).find((one) => isOpenTo(one, declared));
    const top = stateForPath(declared.path.replace(/:\w+/g, '7'), stage).routes.at(-1);
    expect((top.state?.routes[0] ?? top).name).toBe(declared.name);
  }
});

it('stays clear of the notch, the home bar and the keyboard', async () => {
  await launch(appLinks.feed, await newMember());
  const tab = await screen.findByRole('tab', { name: 'Jobs' });
  expect([paddingAround(tab, 'Top'), paddingAround(tab, 'Bottom')]).toEqual([47, 34]);

  const field = {
    getBoundingClientRect: () => ({ top: 600, bottom: 648 }),
    parentElement: {
      parentElement: {
        getBoundingClientRect: () => ({ top: 100, bottom: 440 }),
        scrollTop: 10,
        scrollTo: jest.fn(),
      },
    },
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
  await act(async () =>
    screen.UNSAFE_getByType(KeyboardAvoidingView).instance._onLayout({
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
    }),
  );
  await setKeyboard('Show');
  expect(screen.queryByRole('tab', { name: 'Jobs' })).toBeNull();
  await waitFor(() =>
    expect(paddingAround(screen.getByRole('button', { name: 'Menu' }), 'Bottom')).toBe(336),
  );
  expect(field.parentElement.parentElement.scrollTo.mock.calls).toEqual([[{ y: 250 }]]);
  await setKeyboard('Hide');
  await screen.findByRole('tab', { name: 'Jobs' });
});

it('opens a link while running, and goes back without losing what was typed', async () => {
  const goBack = () => (Platform.OS === 'android' ? pressSystemBack() : press('Back'));
  await launch(appLinks.feed, await newMember());
  await press('Menu');
  const sheet = screen.UNSAFE_getByType(Modal);
  await within(sheet).findByText('Sign out');
  fireEvent(sheet, 'requestClose');
  await gone('Sign out');

  await followLink('rung://compose');
  await type('Post', 'Half a thought');
  await goBack();
  await showing('Feed');
  await followLink('rung://compose');
  expect(await screen.findByLabelText('Post')).toHaveDisplayValue('Half a thought');
});

it('reads again on a pull, and on coming back with a new socket', async () => {
  const member = await newMember();
  const publish = (text: string) => member.call(postRoutes.publish, { body: { text } });
  await publish('First');
  await launch(appLinks.feed, member);
  await see('First');
  await publish('Pulled in');
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await see('Pulled in');

  await waitFor(() => expect(useSocketStatus.getState()).toBe('ready'));
  const before = sockets.latest;
  await moveApp('background');
  await publish('While away');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  await moveApp('active');
  clock.mockRestore();
  await see('While away');
  await waitFor(() =>
    expect([sockets.latest === before, useSocketStatus.getState()]).toEqual([false, 'ready']),
  );
});
