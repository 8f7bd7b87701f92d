import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';
import { Directory, Paths } from 'expo-file-system';

import type { ContactsPermission, ContactsService } from '../types';

function toPermission(response: ContactsPermissionResponse): ContactsPermission {
  if (response.granted) return response.accessPrivileges === 'limited' ? 'limited' : 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export const contactsService: ContactsService = {
  getPermission: async () => toPermission(await getPermissionsAsync()),
  requestPermission: async () => toPermission(await requestPermissionsAsync()),

  async listContacts(offset, limit) {
    const contacts = await Contact.getAllDetails([ContactField.EMAILS, ContactField.THUMBNAIL], {
      offset,
      limit,
      sortOrder: ContactsSortOrder.GivenName,
    });
    return contacts.map((contact) => ({
      emails: (contact.emails ?? []).flatMap((email) => email.address ?? []),
      photoUri: contact.thumbnail ?? null,
    }));
  },

  async deletePhotoFiles() {
    // On iOS, expo-contacts writes each thumbnail here and never deletes it.
    const directory = new Directory(Paths.cache, 'Contacts');
    if (directory.exists) directory.delete();
  },
};
