import { type ReactNode, useState } from 'react';

import type { DevCommands } from '../menu/devCommands';
import { type DevMenuItem, devMenuItems } from '../menu/menuItems';

export function DevMenu({ getCommands }: { getCommands(): DevCommands | undefined }): ReactNode {
  const [status, setStatus] = useState('Load the demo accounts, or add a real one in the app.');

  async function runItem(item: DevMenuItem): Promise<void> {
    const commands = getCommands();
    if (!commands) return setStatus('The app has not started yet.');
    setStatus('Working…');
    setStatus(await item.run(commands).catch((error: Error) => `Failed: ${error.message}`));
  }

  return (
    <aside className="dev-menu">
      <h2>Dev menu</h2>
      {devMenuItems.map((item) => (
        <button key={item.label} onClick={() => runItem(item)}>
          {item.label}
        </button>
      ))}
      <output>{status}</output>
    </aside>
  );
}
