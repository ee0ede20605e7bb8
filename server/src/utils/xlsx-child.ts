// The entry point of the process that `runXlsxTaskInChildProcess` forks.
import { xlsxTasks } from './xlsx.ts';

process.once('message', ({ taskName, input }: { taskName: keyof typeof xlsxTasks; input: never }) => {
  xlsxTasks[taskName](input).then(
    output => process.send?.({ output }),
    (error: Error) => process.send?.({ errorMessage: error.message }),
  );
});
// Keeps the process alive until the parent has read the reply, and no longer than the parent.
process.once('disconnect', () => process.exit());
