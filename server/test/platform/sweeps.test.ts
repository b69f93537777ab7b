import { expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE } from '../../src/platform/clock';
import { Sweeper } from '../../src/platform/sweeps';

test('a sweep that hangs or fails delays no other, and none overlaps itself', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  let finish;
  const slow = vi.fn(() => new Promise((resolve) => (finish = resolve)));
  const [quick, hourly] = [vi.fn(async () => undefined), vi.fn(async () => undefined)];
  const failing = vi.fn(() => Promise.reject(new Error('No database')));
  const sweeper = new Sweeper({ log: { error: () => undefined } });
  sweeper.add([
    { name: 'slow', run: slow },
    { name: 'failing', everyMs: 60 * MINUTE, run: failing },
    { name: 'quick', run: quick },
    { name: 'hourly', everyMs: 60 * MINUTE, run: hourly },
  ]);
  const counts = () => [slow, failing, quick, hourly].map((sweep) => sweep.mock.calls.length);

  sweeper.start();
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(counts()).toEqual([1, 5, 5, 1]);

  const stopped = vi.fn();
  void sweeper.stop().then(stopped);
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(stopped).not.toHaveBeenCalled();
  finish();
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(stopped).toHaveBeenCalled();
  expect(counts()).toEqual([1, 5, 5, 1]);
});
