import type { DevCommands } from './devCommands';

export interface DevMenuItem {
  label: string;
  /** Resolves to a description of the result. */
  run(commands: DevCommands): Promise<string>;
}

export const devMenuItems: DevMenuItem[] = [
  {
    label: 'Load demo accounts',
    run: (commands) => commands.loadDemoAccounts().then(() => 'The demo accounts are loaded.'),
  },
  {
    label: 'Go offline or online',
    async run(commands) {
      commands.setConnected(!commands.isConnected());
      return commands.isConnected() ? 'The app is online.' : 'The app is offline.';
    },
  },
  {
    label: 'Deliver new mail',
    run: (commands) => commands.deliverNewMail().then(() => 'Delivered. Refresh to fetch it.'),
  },
  {
    label: 'Refresh',
    run: (commands) => commands.syncAccounts().then(() => 'Checked for new mail.'),
  },
  {
    label: 'Reset',
    run: (commands) => commands.reset().then(() => 'The app and the demo mail are reset.'),
  },
];
