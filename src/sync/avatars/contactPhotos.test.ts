import { AvatarHarness } from '@/testing/AvatarHarness';
import { flushPromises } from '@/testing/FakeClock';

import { updateSettings } from '../settings';
import { CONTACT_PAGE_SIZE, requestContactPhotos } from './contactPhotos';

const maya = { emails: ['Maya@Harbor.test', 'maya@home.test'], photoUri: 'file:///maya.png' };

let harness: AvatarHarness;

beforeEach(() => {
  harness = new AvatarHarness();
  harness.contacts = [maya, { emails: ['tunde@okafor.test'], photoUri: null }];
  harness.permission = 'granted';
});

function listIndexedEmails() {
  return [...harness.getState().contactPhotos.keys()];
}

it('does not ask for access at launch', async () => {
  harness.permission = 'undetermined';

  await harness.launch();

  expect(harness.permission).toBe('undetermined');
});

it.each(['granted', 'limited'] as const)(
  'indexes every address that has a photo when access is %s',
  async (promptResult) => {
    Object.assign(harness, { permission: 'undetermined', promptResult });
    await harness.launch();

    await requestContactPhotos(harness.context);

    expect(listIndexedEmails()).toEqual(['maya@harbor.test', 'maya@home.test']);
  },
);

it.each(['undetermined', 'denied'] as const)(
  'reads no contact when access is %s',
  async (value) => {
    harness.permission = value;

    await harness.launch();

    expect(listIndexedEmails()).toEqual([]);
  },
);

it('reads a large address book in pages', async () => {
  harness.contacts = Array.from({ length: 2 * CONTACT_PAGE_SIZE }, (_, index) => ({
    emails: [`person${index}@example.test`],
    photoUri: `file:///${index}.png`,
  }));
  const listContacts = jest.spyOn(harness.services.contacts, 'listContacts');

  await harness.launch();

  expect(listContacts).toHaveBeenCalledTimes(3);
  expect(listIndexedEmails()).toHaveLength(2 * CONTACT_PAGE_SIZE);
});

it('picks up an edited contact on foreground', async () => {
  await harness.launch();
  harness.contacts = [{ ...maya, emails: ['maya@new.test'] }];

  await harness.returnToForeground();

  expect(listIndexedEmails()).toEqual(['maya@new.test']);
});

it('drops the photos when access is revoked', async () => {
  await harness.launch();
  harness.permission = 'denied';

  await harness.returnToForeground();

  expect(listIndexedEmails()).toEqual([]);
});

it.each([
  ['deletes', 'denied', 1],
  ['keeps', 'granted', 0],
] as const)('%s the photo files on foreground when access is %s', async (_, permission, count) => {
  await harness.launch();
  const deletePhotoFiles = jest.spyOn(harness.services.contacts, 'deletePhotoFiles');
  harness.permission = permission;

  await harness.returnToForeground();

  expect(deletePhotoFiles).toHaveBeenCalledTimes(count);
});

it('deletes the photo files of the previous launch', async () => {
  const deletePhotoFiles = jest.spyOn(harness.services.contacts, 'deletePhotoFiles');

  await harness.launch();

  expect(deletePhotoFiles).toHaveBeenCalledTimes(1);
});

it('reads no contact while avatars are off', async () => {
  await updateSettings(harness.context, { showAvatars: false });
  const listContacts = jest.spyOn(harness.services.contacts, 'listContacts');

  await harness.launch();
  await harness.returnToForeground();

  expect(listContacts).not.toHaveBeenCalled();
});

it('builds the index when avatars are turned on', async () => {
  await updateSettings(harness.context, { showAvatars: false });
  await harness.launch();

  await updateSettings(harness.context, { showAvatars: true });
  await flushPromises();

  expect(listIndexedEmails()).toContain('maya@harbor.test');
});

it('sends nothing to the gateway', async () => {
  await harness.launch();
  await harness.returnToForeground();

  expect(harness.gateway.requests).toEqual([]);
});
