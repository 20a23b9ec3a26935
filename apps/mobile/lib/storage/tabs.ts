// A phone runs one copy of the app, so there is nobody to wait for or to tell.

export type SharedTopic = 'outbox' | 'session' | 'drafts';

export function exclusively<Result>(_name: string, work: () => Promise<Result>): Promise<Result> {
  return work();
}

export function tellOtherTabs(_topic: SharedTopic): void {}

export function onOtherTabChange(_topic: SharedTopic, _listener: () => void): void {}
