import { Contact, getPermissionsAsync } from 'expo-contacts';

import { contactsService } from './contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  ContactsSortOrder: {},
  getPermissionsAsync: jest.fn(),
}));

it.each([
  [{ granted: true, accessPrivileges: 'all' }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports %j as %s', async (response, expectedPermission) => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await contactsService.getPermission()).toBe(expectedPermission);
});

it('omits email entries that have no address', async () => {
  (Contact.getAllDetails as jest.Mock).mockResolvedValue([
    {
      emails: [{ address: 'maya@example.test' }, { label: 'work' }],
      thumbnail: 'file:///maya.png',
    },
  ]);

  expect(await contactsService.listContacts(0, 10)).toEqual([
    { emails: ['maya@example.test'], photoUri: 'file:///maya.png' },
  ]);
});
