import NativeBackgroundFetch from 'react-native-background-fetch';
import type { BackgroundFetch, BackgroundTask } from '../backgroundFetch';
import { createFailure, DENIED } from '../results';
import { logFailure } from './failures';

/** The system throttles an app that does not report the end of a task. */
async function runTask(task: BackgroundTask, taskId: string): Promise<void> {
  await task().catch(logFailure);
  NativeBackgroundFetch.finish(taskId);
}

export const backgroundFetch: BackgroundFetch = {
  async start(task) {
    try {
      if ((await NativeBackgroundFetch.status()) !== NativeBackgroundFetch.STATUS_AVAILABLE) return DENIED;
      await NativeBackgroundFetch.configure(
        {
          minimumFetchInterval: 15,
          requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        taskId => runTask(task, taskId),
        taskId => NativeBackgroundFetch.finish(taskId),
      );
      return { status: 'started' };
    } catch (error) {
      return createFailure(error);
    }
  },

  async stop() {
    await NativeBackgroundFetch.stop().catch(logFailure);
  },
};

/** Registers the task that Android runs, without any screen, after the app has been terminated. */
export function registerHeadlessTask(task: BackgroundTask): void {
  NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) NativeBackgroundFetch.finish(taskId);
    else await runTask(task, taskId);
  });
}
