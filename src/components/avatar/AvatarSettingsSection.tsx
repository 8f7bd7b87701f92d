import { BadgeCheck, CircleUserRound } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { useLogoAvailability } from '@/hooks/useLogoAvailability';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { runInBackground } from '@/sync/context';

import { SwitchRow } from '../ListRow';
import { ListSection } from '../ListSection';
import { ContactPhotosRow } from './ContactPhotosRow';

const CONTACTS_FOOTER = 'Your contacts never leave your phone.';
const LOGOS_FOOTER = 'A logo appears only on mail that really came from that company.';

/** The "Appearance" section. `children` are further rows, placed last. */
export function AvatarSettingsSection({ children }: { children?: ReactNode }): ReactElement {
  const { showAvatars, showCompanyLogos } = useSettings();
  const updateSettings = useUpdateSettings();
  const areLogosAvailable = useLogoAvailability();
  const footer = areLogosAvailable ? `${CONTACTS_FOOTER} ${LOGOS_FOOTER}` : CONTACTS_FOOTER;

  return (
    <ListSection title="Appearance" footer={showAvatars ? footer : undefined}>
      <SwitchRow
        title="Show avatars"
        icon={CircleUserRound}
        hue="pink"
        isOn={showAvatars}
        onChange={(isOn) => runInBackground(updateSettings({ showAvatars: isOn }))}
      />
      {showAvatars && <ContactPhotosRow />}
      {showAvatars && areLogosAvailable && (
        <SwitchRow
          title="Company logos"
          icon={BadgeCheck}
          hue="blue"
          isOn={showCompanyLogos}
          onChange={(isOn) => runInBackground(updateSettings({ showCompanyLogos: isOn }))}
        />
      )}
      {children}
    </ListSection>
  );
}
