import Constants from 'expo-constants';

/** Names this build of the app. The cache of any other is dropped, since its answers may have another shape. */
export const RELEASE = Constants.expoConfig?.version ?? '';

// A phone app is updated by its store, and all its screens are in its bundle.
export function watchForReleases(): void {}

export function adoptNewRelease(): void {}

export function reloadScripts(): void {}
