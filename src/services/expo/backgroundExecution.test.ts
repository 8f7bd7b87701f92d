import { createSuspensionDelay } from './backgroundExecution';

function setUp() {
  const activeTasks = new Set<string>();
  const delaySuspension = createSuspensionDelay({
    beginTask: async (name) => void activeTasks.add(name),
    endTask: async (name) => void activeTasks.delete(name),
  });
  return { activeTasks, delaySuspension };
}

it('keeps its task when an overlapping operation ends', async () => {
  const { activeTasks, delaySuspension } = setUp();

  await delaySuspension(async () => {
    await delaySuspension(async () => {});
    expect(activeTasks.size).toBe(1);
  });
});

it('ends its task when the operation fails', async () => {
  const { activeTasks, delaySuspension } = setUp();

  await expect(delaySuspension(() => Promise.reject(new Error('failed')))).rejects.toThrow();

  expect(activeTasks.size).toBe(0);
});

it('runs the operation without the native module', async () => {
  const operation = jest.fn(async () => {});

  await createSuspensionDelay(null)(operation);

  expect(operation).toHaveBeenCalledTimes(1);
});
