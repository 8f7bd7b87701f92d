import type { ContactsPermission, ContactsService, DeviceContact } from '@/services/types';

export interface ContactsState {
  permission: ContactsPermission;
  /** What the user answers to the system prompt. */
  promptResult: ContactsPermission;
  contacts: DeviceContact[];
}

const STORAGE_KEY = 'fake-contacts';

/** An address book whose permission and entries can be changed, and survive a reload. */
export class FakeContactsService implements ContactsService {
  constructor(private readonly defaultContacts: DeviceContact[]) {}

  update(changes: Partial<ContactsState>): void {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...this.readChanges(), ...changes }));
  }

  async getPermission(): Promise<ContactsPermission> {
    return this.readState().permission;
  }

  async requestPermission(): Promise<ContactsPermission> {
    const { permission, promptResult } = this.readState();
    if (permission === 'undetermined') this.update({ permission: promptResult });
    return this.getPermission();
  }

  async listContacts(offset: number, limit: number): Promise<DeviceContact[]> {
    const { permission, contacts } = this.readState();
    if (permission !== 'granted' && permission !== 'limited') {
      throw new Error(`listContacts was called with permission "${permission}"`);
    }
    return contacts.slice(offset, offset + limit);
  }

  /** The photos are data URIs, so there is no file to delete. */
  async deletePhotoFiles(): Promise<void> {}

  private readChanges(): Partial<ContactsState> {
    return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  }

  private readState(): ContactsState {
    return {
      permission: 'undetermined',
      promptResult: 'granted',
      contacts: this.defaultContacts,
      ...this.readChanges(),
    };
  }
}
