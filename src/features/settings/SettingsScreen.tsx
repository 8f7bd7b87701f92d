import { router } from 'expo-router';
import { Info, Merge, Moon, RefreshCw } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { AvatarSettingsSection } from '@/components/avatar/AvatarSettingsSection';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { CHANGE_FAILURE_TOAST } from '@/components/overlay/commonToasts';
import { useToast } from '@/components/overlay/ToastProvider';
import { Screen, ScreenHeader, ScreenScrollView } from '@/components/Screen';
import type { Settings } from '@/db/schema/settings';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

import { AccountsSection } from './AccountsSection';
import { ChoiceRow } from './ChoiceRow';

const FETCH_INTERVALS: { value: Settings['fetchIntervalMin']; label: string }[] = [
  { value: 0, label: 'Off' },
  { value: 5, label: 'Every 5 min' },
  { value: 15, label: 'Every 15 min' },
  { value: 30, label: 'Every 30 min' },
];

const THEMES: { value: Settings['theme']; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useToast();

  function showSaveError(): void {
    showToast(CHANGE_FAILURE_TOAST);
  }

  function saveChanges(changes: Partial<Settings>): void {
    updateSettings(changes).catch(showSaveError);
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={router.back} />
      <ScreenScrollView>
        <AccountsSection onSaveError={showSaveError} />
        <ListSection title="Mail" footer="Braid only checks while it’s open.">
          <SwitchRow
            title="Merge duplicates"
            subtitle="Same mail, one row"
            icon={Merge}
            hue="green"
            isOn={settings.mergeDuplicates}
            onChange={(mergeDuplicates) => saveChanges({ mergeDuplicates })}
          />
          <ChoiceRow
            title="Check for mail"
            icon={RefreshCw}
            hue="blue"
            choices={FETCH_INTERVALS}
            selectedValue={settings.fetchIntervalMin}
            onChange={(fetchIntervalMin) => saveChanges({ fetchIntervalMin })}
          />
        </ListSection>
        <AvatarSettingsSection>
          <ChoiceRow
            title="Theme"
            icon={Moon}
            hue="purple"
            choices={THEMES}
            selectedValue={settings.theme}
            onChange={(theme) => saveChanges({ theme })}
          />
        </AvatarSettingsSection>
        <ListSection>
          <ListRow
            title="About Braid"
            icon={Info}
            hue="teal"
            hasChevron
            onPress={() => router.push('/settings/about')}
          />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}
