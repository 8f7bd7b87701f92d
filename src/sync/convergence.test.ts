import * as fc from 'fast-check';

import { listPendingActions } from '@/db/pendingActions';
import { messageBodies, messages } from '@/db/schema/messages';
import {
  createSimulation,
  imapClientSteps,
  popClientSteps,
  userSteps,
  type Simulation,
} from '@/testing/simulation';

const SEED = Number(process.env.PROPERTY_SEED ?? 20260316);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 25);

jest.setTimeout(RUN_COUNT * 5000);

const imapOptions = fc.record({
  kind: fc.constantFrom(...(['imap', 'gmail'] as const)),
  reportsDestinationUids: fc.boolean(),
  hasCondstore: fc.boolean(),
});

const parameters = { seed: SEED, numRuns: RUN_COUNT };
const stepListSize = { minLength: 10, maxLength: 30 };

it('ends with the phone and the server in agreement and no message lost', async () => {
  const steps = fc.array(fc.oneof(userSteps, userSteps, imapClientSteps), stepListSize);
  const property = fc.asyncProperty(imapOptions, steps, async (options, stepList) => {
    const simulation = await createSimulation(options);

    for (const step of stepList) await simulation.runStep(step);
    await simulation.runUntilIdle();

    const serverState = simulation.describeServer();
    expect(serverState.filter(({ paths }) => paths.length === 0)).toEqual([]);
    expect(await simulation.describePhone()).toEqual(serverState);
    expect(await listPendingActions(simulation.harness.context.db)).toEqual([]);
  });
  await fc.assert(property, parameters);
});

it('brings the server to what the user last saw, unless an action was reverted', async () => {
  const steps = fc.array(userSteps, stepListSize);
  const property = fc.asyncProperty(imapOptions, steps, async (options, stepList) => {
    fc.pre(stepList.filter((step) => step.type === 'fault').length < 5);
    const simulation = await createSimulation(options);
    let expected = await simulation.describePhone();

    for (const step of stepList) {
      await simulation.runStep(step);
      if (step.type === 'act' || step.type === 'undo') expected = await simulation.describePhone();
    }
    await simulation.runUntilIdle();

    expect(simulation.describeServer()).toEqual(expected);
  });
  await fc.assert(property, parameters);
});

describe('POP', () => {
  const steps = fc.array(fc.oneof(userSteps, userSteps, popClientSteps), stepListSize);

  /** A delete from the server waits for the message's body. */
  async function storeBodies({ harness }: Simulation): Promise<void> {
    const { db } = harness.context;
    const rows = await db.select({ messageId: messages.id }).from(messages);
    await db.insert(messageBodies).values(rows.map((row) => ({ ...row, hasRemoteContent: false })));
  }

  it('changes no stored message in a sync, whatever the server drops', async () => {
    const property = fc.asyncProperty(steps, async (stepList) => {
      const simulation = await createSimulation({ kind: 'pop' });
      let expected = await simulation.describePhone();

      for (const step of stepList) {
        await simulation.runStep(step);
        if (step.type === 'act' || step.type === 'undo')
          expected = await simulation.describePhone();
      }
      await simulation.runUntilIdle();

      expect(await simulation.describePhone()).toEqual(expect.arrayContaining(expected));
    });
    await fc.assert(property, parameters);
  });

  it('stores each message of the server once', async () => {
    const property = fc.asyncProperty(steps, async (stepList) => {
      const simulation = await createSimulation({ kind: 'pop' });

      for (const step of stepList) await simulation.runStep(step);
      await simulation.runUntilIdle();

      const storedHeaders = (await simulation.describePhone()).map(({ header }) => header);
      for (const { header } of simulation.describeServer().filter((m) => m.paths.length > 0)) {
        expect(storedHeaders.filter((stored) => stored === header)).toHaveLength(1);
      }
    });
    await fc.assert(property, parameters);
  });

  it('deletes from the server only what the user moved to Trash', async () => {
    const property = fc.asyncProperty(fc.array(userSteps, stepListSize), async (stepList) => {
      const simulation = await createSimulation({ kind: 'pop', deleteFromServer: true });
      await storeBodies(simulation);
      const trashedHeaders: (string | null)[] = [];

      for (const step of stepList) {
        await simulation.runStep(step);
        const trashed = (await simulation.describePhone()).filter((m) => m.paths.includes('Trash'));
        trashedHeaders.push(...trashed.map(({ header }) => header));
      }
      await simulation.runUntilIdle();

      const deleted = simulation.describeServer().filter(({ paths }) => paths.length === 0);
      expect(trashedHeaders).toEqual(expect.arrayContaining(deleted.map(({ header }) => header)));
    });
    await fc.assert(property, parameters);
  });
});
