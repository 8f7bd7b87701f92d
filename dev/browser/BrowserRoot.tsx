import { BatteryFull, Wifi } from 'lucide-react-native';
import { type ReactNode, Suspense, use, useEffect, useRef } from 'react';

import { AppRoot } from '@/AppRoot';
import { useMailContext } from '@/hooks/useMailContext';

import { createPreview, type Preview } from './createPreview';
import { DevMenu } from './DevMenu';
import { suppressClicksAfterDrags } from './dragClicks';

const MIN_FRAMED_WINDOW_WIDTH = 720;

const hasDevMenu = window.parent === window && window.braidTestOptions?.hasDevMenu !== false;
const needsFrame = hasDevMenu && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH;
const pendingPreview = needsFrame ? null : createPreview();

suppressClicksAfterDrags();

/** Loads this page again in an iframe, so that the app measures a phone-sized window. */
function PhoneFrame(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <main className="phone-frame-page">
      <iframe ref={frameRef} className="phone-frame" title="Braid" src={window.location.href} />
      <DevMenu getCommands={() => frameRef.current?.contentWindow?.braid} />
    </main>
  );
}

function BridgeInstaller({ createBridge }: Pick<Preview, 'createBridge'>): null {
  const context = useMailContext();
  useEffect(() => {
    window.braid = createBridge(context);
  }, [context, createBridge]);
  return null;
}

function PhoneScreen({ preview }: { preview: Promise<Preview> }): ReactNode {
  const { services, createBridge } = use(preview);
  return (
    <>
      <AppRoot services={services}>
        <BridgeInstaller createBridge={createBridge} />
      </AppRoot>
      <div className="status-bar" aria-hidden>
        <Wifi color="white" size={18} />
        <BatteryFull color="white" size={24} />
      </div>
      <div className="home-indicator" />
      {hasDevMenu && (
        <details className="dev-menu-dropdown">
          <summary>Dev menu</summary>
          <DevMenu getCommands={() => window.braid} />
        </details>
      )}
    </>
  );
}

export function BrowserRoot(): ReactNode {
  if (!pendingPreview) return <PhoneFrame />;
  return (
    <Suspense>
      <PhoneScreen preview={pendingPreview} />
    </Suspense>
  );
}
