import { isAbortError, mapInChunks, runInChunks } from './chunkedRunner';

const STEP_COUNT = 4;

function* generateSteps(onStep = () => {}) {
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    onStep(stepIndex);
    yield (stepIndex + 0.5) / STEP_COUNT;
  }
  return 'result';
}

afterEach(() => jest.useRealTimers());

test("resolves to the task's return value", async () => {
  expect(await runInChunks(generateSteps(), {})).toBe('result');
});

test("runs no step in the caller's turn of the event loop", async () => {
  const onStep = jest.fn();

  const run = runInChunks(generateSteps(onStep), {});

  expect(onStep).not.toHaveBeenCalled();
  await run;
});

test('lets a waiting timer run between chunks', async () => {
  const events = [];
  function handleStep(stepIndex) {
    events.push(stepIndex);
    if (stepIndex === 0) setTimeout(() => events.push('timer'), 0);
  }

  await runInChunks(generateSteps(handleStep), { chunkDurationMs: 0 });

  expect(events).toEqual([0, 'timer', 1, 2, 3]);
});

test('ends a chunk once chunkDurationMs has elapsed, and reports its progress', async () => {
  jest.useFakeTimers({ doNotFake: ['setTimeout'] });
  const onProgress = jest.fn();

  await runInChunks(
    generateSteps(() => jest.advanceTimersByTime(3)),
    { onProgress, chunkDurationMs: 5 },
  );

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.375, 0.875, 1]);
});

test('runs no further chunk after an abort', async () => {
  const controller = new AbortController();
  const onStep = jest.fn(() => controller.abort());

  const run = runInChunks(generateSteps(onStep), { signal: controller.signal, chunkDurationMs: 0 });

  expect(await run.catch(isAbortError)).toBe(true);
  expect(onStep).toHaveBeenCalledTimes(1);
});

test('discards the result when the abort comes with the final progress report', async () => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction === 1 && controller.abort();

  const run = runInChunks(generateSteps(), { signal: controller.signal, onProgress });

  expect(await run.catch(isAbortError)).toBe(true);
});

test("a task's own error is not an abort error", async () => {
  const task = generateSteps(() => {
    throw new RangeError('Invalid step.');
  });

  expect(await runInChunks(task, {}).catch(isAbortError)).toBe(false);
});

describe('mapInChunks', () => {
  beforeEach(() => jest.useFakeTimers());

  test('maps a short list without waiting for a timer', async () => {
    expect(await mapInChunks([1, 2, 3], (value) => value * 2)).toEqual([2, 4, 6]);
  });

  test('lets a waiting timer run once a chunk has elapsed', async () => {
    const events = [];
    setTimeout(() => events.push('timer'), 0);

    const run = mapInChunks([1, 2, 3], (value) => {
      events.push(value);
      jest.setSystemTime(Date.now() + 4);
    });
    await jest.runAllTimersAsync();
    await run;

    expect(events).toEqual([1, 2, 'timer', 3]);
  });
});
