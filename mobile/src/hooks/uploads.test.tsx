import { backend, setOffline } from '../testing';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { finishRun, type ImportedRun } from '@running-routes/core/runs';
import { sampleLine } from '@running-routes/core/samples';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, cleanupAsync, renderHook } from '@testing-library/react-native';
import { api } from '../api';
import { HAMBURG } from '../api/fake';
import type { RecordedRun } from '../device/runStorage';
import { loadPersistedStores } from '../stores/persistedStore';
import { loadSecretShift } from '../stores/secretShift';
import { beginSession, resumeSession, useSession } from '../stores/session';
import { uploadsOf } from '../stores/uploadQueue';
import { closeApp } from '../testing/device';
import { useOwnRouteDeletion } from './ownRoutes';
import { queryClient } from './queryClient';
import { addRun, deleteRun, libraryQuery, markHidden } from './runLibrary';
import {
  useQueueActions,
  useUploadQueueWork,
  useUploadStatus,
  useUploadSubmission,
} from './uploads';

const POST = 'POST /routes';
const points = sampleLine({ seed: 1, start: HAMBURG, lengthM: 3000, isLoop: true });

let run: RecordedRun;
let app: ReturnType<typeof openApp>;

/** The hooks as the signed-in screens use them. */
function openApp() {
  return renderHook(
    () => {
      useUploadQueueWork();
      return {
        status: useUploadStatus(run),
        submission: useUploadSubmission(run.workoutHash),
        deletion: useOwnRouteDeletion(),
        ...useQueueActions(run.workoutHash),
      };
    },
    { wrapper: (props) => <QueryClientProvider client={queryClient} {...props} /> },
  );
}

/** In steps, so that React renders in between as it would on a phone. */
async function pass(minutes = 0) {
  for (const ms of [0, 0, minutes * 60_000, 1, 1, 1]) {
    await act(() => jest.advanceTimersByTimeAsync(ms));
  }
}

async function after(action: () => unknown) {
  await act(async () => void action());
  await pass();
}

const submit = (title = 'River loop', isTrimmed = true) =>
  after(() =>
    app.result.current.submission.mutate({ details: { title, isLoop: true }, isTrimmed }),
  );
const cancel = () => after(app.result.current.cancel);
const status = () => app.result.current.status;
const tries = () => backend.requestsTo(POST).length;
const titles = () => backend.routes.map(({ title }) => title);

async function goOffline(offline: boolean) {
  await setOffline(offline);
  await pass();
}

async function relaunch() {
  await cleanupAsync();
  await closeApp();
  await loadPersistedStores();
  await resumeSession();
  app = openApp();
  await pass();
}

async function signInAs(name: string) {
  app.unmount();
  backend.switchUser(name);
  await beginSession(backend.startSession());
  app = openApp();
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await beginSession(backend.startSession());
  await addRun(finishRun({ points }) as ImportedRun);
  run = queryClient.getQueryData(libraryQuery.queryKey)!.runs[0] as RecordedRun;
  app = openApp();
  await pass();
});

afterEach(() => jest.useRealTimers());

describe('retrying', () => {
  it('tries again after 1, 5 and 30 minutes, then fails until Retry', async () => {
    for (let count = 0; count < 4; count++) backend.failNext(POST, 'unavailable');
    await submit();
    for (const [index, minutes] of [1, 5, 30].entries()) {
      await pass(minutes - 0.01);
      expect([status().state, tries()]).toEqual(['queued', index + 1]);
      await pass(0.01);
      expect(tries()).toBe(index + 2);
    }
    await pass(120);
    await relaunch();
    expect(status()).toMatchObject({ state: 'failed', code: 'unavailable' });
    expect(tries()).toBe(4);

    await after(app.result.current.retry);
    expect(status()).toEqual({ state: 'uploaded', routeId: backend.routes[0]!.id });
  });

  it('waits offline for days and through a restart, and sends on reconnect', async () => {
    await goOffline(true);
    await submit();
    await pass(3 * 24 * 60);
    await relaunch();
    expect(status().state).toBe('queued');
    await goOffline(false);
    expect([status().state, tries()]).toEqual(['uploaded', 1]);
    expect(useSession.getState().session?.user.uploadCount).toBe(1);
  });

  it('tries at once on every reconnect, which uses up no try', async () => {
    for (let count = 0; count < 7; count++) backend.failNext(POST);
    await submit();
    for (let count = 0; count < 6; count++) {
      await goOffline(true);
      await goOffline(false);
    }
    expect([status().state, tries()]).toEqual(['queued', 7]);
    await pass(1);
    expect(status().state).toBe('uploaded');
  });

  it('does not retry a 422', async () => {
    backend.failNext(POST, 'invalid_text');
    await submit();
    await pass(60);
    await relaunch();
    expect(status()).toMatchObject({ state: 'failed', code: 'invalid_text' });
    expect(tries()).toBe(1);
  });
});

describe('exactly once', () => {
  it('after a lost answer', async () => {
    backend.loseNextAnswer(POST);
    await submit();
    expect(status().state).toBe('queued');
    await pass(1);
    expect(backend.routes).toHaveLength(1);
    expect(status()).toEqual({ state: 'uploaded', routeId: backend.routes[0]!.id });
  });

  it('after a double tap', async () => {
    const release = backend.holdNextAnswer(POST);
    await submit();
    await submit();
    expect(status().state).toBe('uploading');
    await after(release);
    expect([status().state, tries()]).toEqual(['uploaded', 1]);
  });

  it('after a kill in mid-upload', async () => {
    const release = backend.holdNextAnswer(POST);
    await submit();
    const storedAtTheKill = (await AsyncStorage.getItem('uploads'))!;
    await after(release);
    await AsyncStorage.setItem('uploads', storedAtTheKill);
    await relaunch();
    expect([status().state, tries(), titles()]).toEqual(['uploaded', 2, ['River loop']]);
  });
});

describe('cancelling', () => {
  it('sends nothing of an upload that never left', async () => {
    await goOffline(true);
    await submit();
    await cancel();
    await goOffline(false);
    expect([status().state, tries()]).toEqual(['none', 0]);
    expect(uploadsOf(backend.user.id)).toEqual({});
  });

  it('deletes a try that arrived, once online, however often that fails', async () => {
    backend.loseNextAnswer(POST);
    await submit();
    await goOffline(true);
    await cancel();
    await relaunch();
    for (let count = 0; count < 5; count++) backend.failNext('DELETE /routes/:id');
    await goOffline(false);
    expect([status().state, titles()]).toEqual(['none', ['River loop']]);
    for (let count = 0; count < 5; count++) await pass(30);
    expect([status().state, titles()]).toEqual(['none', []]);
    expect(uploadsOf(backend.user.id)).toEqual({});
  });

  it('deletes a try that arrives just after the cancel', async () => {
    backend.failNext(POST, 'unavailable');
    await submit();
    await cancel();
    backend.addRoute({ author: 'Runner', title: 'River loop', workoutHash: run.workoutHash });
    await pass(1);
    expect(titles()).toEqual([]);
  });

  it('deletes a try that is still under way', async () => {
    const release = backend.holdNextAnswer(POST);
    await submit();
    await cancel();
    await after(release);
    expect([status().state, titles()]).toEqual(['none', []]);
  });

  it('replaces a cancelled untrimmed try with the trimmed upload that follows it', async () => {
    backend.loseNextAnswer(POST);
    await submit('River loop', false);
    await goOffline(true);
    await cancel();
    await submit('River loop', true);
    await goOffline(false);
    expect(status().state).toBe('uploaded');
    expect(backend.routes.map(({ startLat }) => startLat === points[0]!.lat)).toEqual([false]);
  });

  it("spares the same run's upload from another device", async () => {
    backend.addRoute({ author: 'Runner', title: 'From the tablet', workoutHash: run.workoutHash });
    backend.loseNextAnswer(POST);
    await submit();
    await cancel();
    expect(titles()).toEqual(['From the tablet']);
  });

  it.each([
    ['drops the upload of a deleted run', () => deleteRun(run.id), []],
    ['goes on with a hidden run', () => markHidden(run.id, true), ['River loop']],
  ])('%s', async (_, change, expected) => {
    backend.loseNextAnswer(POST);
    await submit();
    await after(change);
    await pass(1);
    expect(titles()).toEqual(expected);
  });

  it('withdraws a failed upload that had arrived when its run is deleted', async () => {
    backend.loseNextAnswer(POST);
    await submit();
    for (let count = 0; count < 3; count++) backend.failNext(POST, 'unavailable');
    for (const minutes of [1, 5, 30]) await pass(minutes);
    expect([status().state, titles()]).toEqual(['failed', ['River loop']]);
    await after(() => deleteRun(run.id));
    await pass(1);
    expect(titles()).toEqual([]);
  });

  it('lets a cancelled untrimmed try arrive before it sends the next', async () => {
    backend.failNext(POST, 'unavailable');
    await submit('Door to door', false);
    await cancel();
    await submit('Trimmed');
    expect(tries()).toBe(1);
    await pass(1);
    expect(titles()).toEqual(['Trimmed']);
  });
});

describe('accounts', () => {
  it('waits after a 401 for the same user, and shows and sends nothing under another', async () => {
    backend.expireSessions();
    await submit();
    expect(useSession.getState().session).toBeNull();
    await signInAs('Kim');
    await pass(60);
    expect([status().state, tries()]).toEqual(['none', 1]);
    await signInAs('Runner');
    expect(status().state).toBe('uploaded');
    expect(backend.routes).toMatchObject([{ ownerDisplayName: 'Runner' }]);
  });

  it('stops when the account changes while the body is being made', async () => {
    const request = { details: { title: 'River loop', isLoop: true }, isTrimmed: true };
    backend.switchUser('Kim');
    jest.mocked(AsyncStorage.getItem).mockImplementationOnce(async () => {
      app.unmount();
      await beginSession(backend.startSession());
      return null;
    });
    await after(() => app.result.current.submission.mutate(request));
    expect([useSession.getState().session?.user.displayName, tries()]).toEqual(['Kim', 0]);
  });
});

describe('the status', () => {
  it('is found again after reinstalling, with one question', async () => {
    await submit();
    await AsyncStorage.removeItem('uploads');
    await relaunch();
    expect(status()).toEqual({ state: 'uploaded', routeId: backend.routes[0]!.id });
    expect(backend.requests.filter(({ query }) => query.workoutHash)).toHaveLength(1);
  });

  it.each([
    ['here', (id: string) => after(() => app.result.current.deletion.mutate(id))],
    ['on another device', (id: string) => api.routes.delete(id).then(relaunch)],
  ])('lets a run be shared again after its route was deleted %s', async (_, deleteRoute) => {
    await submit();
    await deleteRoute(backend.routes[0]!.id);
    expect(status().state).toBe('none');
    await submit('Second try');
    expect([status().state, titles()]).toEqual(['uploaded', ['Second try']]);
  });

  it.each([
    ['hidden', { state: 'uploaded' }],
    ['deleted', { state: 'failed', code: 'route_was_removed' }],
  ] as const)('tells the truth about a duplicate that is %s', async (routeStatus, expected) => {
    const { id } = backend.addRoute({ author: 'Runner', workoutHash: run.workoutHash });
    backend.setRouteStatus(id, routeStatus);
    await submit();
    expect(status()).toMatchObject(expected);
  });
});

describe('storage', () => {
  it('holds no point in the queue', async () => {
    await goOffline(true);
    await submit();
    expect((await AsyncStorage.getItem('uploads'))!.length).toBeLessThan(400);
  });

  it('refuses an upload that it cannot store', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Full'));
    await submit();
    expect(app.result.current.submission.error).toMatchObject({ code: 'storage_failed' });
    expect([status().state, tries()]).toEqual(['none', 0]);
  });

  it('keeps one secret shift for good, and gives out none that it could not store', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Full'));
    await expect(loadSecretShift()).rejects.toMatchObject({ code: 'storage_failed' });
    const shift = await loadSecretShift();
    await signInAs('Kim');
    await relaunch();
    expect(await loadSecretShift()).toMatchObject(shift);
  });
});
