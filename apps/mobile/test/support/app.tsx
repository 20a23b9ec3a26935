import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Alert, Dimensions, Linking } from 'react-native';
import { RungApp } from '@/app/rung-app';
import { endSession } from '@/lib/api';
import { signIn } from '@/lib/session';

// The list may draw again between finding a control and pressing it, so both happen in one step.
export async function press(name: string | RegExp) {
  await screen.findAllByRole('button', { name });
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
}
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const see = (text: string | RegExp) => screen.findAllByText(text);
export const gone = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Starts the app as a tapped link would, or as its icon would. */
export async function launch(path: string | null, member?) {
  if (member) await signIn(member.credentials);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path && `rung:/${path}`);
  render(<RungApp />);
}

export async function answerAlert(title: string, button: string) {
  await waitFor(() => expect(jest.mocked(Alert.alert).mock.lastCall?.[0]).toBe(title));
  await act(async () =>
    jest
      .mocked(Alert.alert)
      .mock.lastCall[2].find(({ text }) => text === button)
      .onPress(),
  );
}

beforeAll(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.spyOn(Alert, 'alert');
});

afterEach(async () => {
  await act(endSession);
  onlineManager.setOnline(true);
});
