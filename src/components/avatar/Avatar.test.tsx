import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { updateSettings } from '@/sync/settings';
import { AvatarHarness, buildLogoResult } from '@/testing/AvatarHarness';
import { renderWithProviders } from '@/testing/render';
import type { ThemePreference } from '@/theme';

import { AccountAvatar } from './AccountAvatar';
import { Avatar } from './Avatar';
import { ForgeryNotice } from './ForgeryNotice';
import { ThreadAvatar } from './ThreadAvatar';
import { VerifiedMark } from './VerifiedMark';

const maya = { name: 'Maya Lindqvist', email: 'maya@harbor.test' };
const jonas = { name: 'Jonas Weber', email: 'jonas@harbor.test' };
const hana = { name: 'Hana Sato', email: 'hana@harbor.test' };
const self = { name: 'Sam Rivera', email: 'sam@harbor.test', isSelf: true };
const fernbank = { name: 'Fernbank', email: 'hello@fernbank.test' };
// Pictures are hidden from screen readers.
const HIDDEN = { includeHiddenElements: true };

let harness: AvatarHarness;

beforeEach(async () => {
  harness = new AvatarHarness();
  harness.permission = 'granted';
  harness.contacts = [{ emails: [maya.email], photoUri: 'file:///maya.png' }];
  harness.cachedLogos = [buildLogoResult('fernbank.test')];
  await harness.launch();
});

async function renderSettled(element: ReactElement, theme?: ThemePreference) {
  renderWithProviders(element, { harness, theme });
  await act(() => harness.clock.advance(1000));
}

function listInitials() {
  return screen.queryAllByText(/./, HIDDEN).map((text) => text.props.children);
}

function fireImageEvent(name: 'load' | 'error') {
  fireEvent(screen.getByTestId('avatar-image', HIDDEN), name, { nativeEvent: {} });
}

describe('Avatar', () => {
  it('shows initials while the photo loads', async () => {
    await renderSettled(<Avatar address={maya} />);

    expect(screen.getByTestId('avatar-contactPhoto', HIDDEN)).toHaveTextContent('ML');
  });

  it('removes the initials behind a loaded photo', async () => {
    await renderSettled(<Avatar address={maya} />);

    fireImageEvent('load');

    expect(listInitials()).toEqual([]);
  });

  it('falls back to initials when the photo is broken', async () => {
    await renderSettled(<Avatar address={maya} />);

    fireImageEvent('error');

    expect(screen.getByTestId('avatar-initials', HIDDEN)).toHaveTextContent('ML');
  });

  it('shows the new initials, not the previous photo, when a row is recycled', async () => {
    await harness.requestLogos('fernbank.test');
    await renderSettled(<Avatar address={maya} />);
    fireImageEvent('load');
    const previousImage = screen.getByTestId('avatar-image', HIDDEN);

    screen.rerender(<Avatar address={fernbank} dmarc="pass" />);

    expect(previousImage).not.toBeOnTheScreen();
    expect(listInitials()).toEqual(['F']);
  });

  it('colours two authors behind one address differently', async () => {
    const email = 'notifications@stackyard.test';

    await renderSettled(
      <>
        <Avatar address={{ name: 'Tunde Okafor', email }} />
        <Avatar address={{ name: 'Hana Sato', email }} />
      </>,
    );

    const [first, second] = screen.getAllByTestId('avatar-initials', HIDDEN);
    expect(first?.props.style).not.toEqual(second?.props.style);
  });

  it('draws a logo on white in dark mode', async () => {
    await renderSettled(<Avatar address={fernbank} dmarc="pass" />, 'dark');

    fireImageEvent('load');

    expect(screen.getByTestId('avatar-image', HIDDEN)).toHaveStyle({ backgroundColor: '#FFFFFF' });
  });

  it.each([
    ['a photo', maya],
    ['a logo', fernbank],
  ])('replaces %s with the warning for a forged message', async (_source, address) => {
    await renderSettled(<Avatar address={address} dmarc="pass" />);

    screen.rerender(<Avatar address={address} dmarc="fail" />);

    expect(screen.getByTestId('avatar-forged', HIDDEN)).toBeOnTheScreen();
    expect(screen.queryByTestId('avatar-image', HIDDEN)).toBeNull();
  });

  it.each([{ dmarc: 'none' }, { dmarc: 'fail' }, { dmarc: 'pass', isSpam: true }] as const)(
    'asks for no logo with %j',
    async (facts) => {
      await renderSettled(<Avatar address={fernbank} {...facts} />);

      expect(harness.listLogoBatches()).toEqual([]);
    },
  );

  it('does not tell the gateway the domain of a contact with a photo', async () => {
    await renderSettled(<Avatar address={maya} dmarc="pass" />);

    expect(harness.listLogoBatches()).toEqual([]);
  });

  it('renders nothing while avatars are off', async () => {
    await updateSettings(harness.context, { showAvatars: false });

    await renderSettled(<Avatar address={maya} />);

    expect(screen.queryByTestId(/^avatar-/, HIDDEN)).toBeNull();
  });
});

describe('ThreadAvatar', () => {
  it('draws the two newest people, the newest last and so in front', async () => {
    await renderSettled(<ThreadAvatar people={[hana, jonas, maya]} />);

    expect(listInitials()).toEqual(['J', 'H']);
  });

  it('leaves the user out', async () => {
    await renderSettled(<ThreadAvatar people={[self, hana]} />);

    expect(listInitials()).toEqual(['HS']);
  });

  it('draws the user for a note to self', async () => {
    await renderSettled(<ThreadAvatar people={[self]} />);

    expect(listInitials()).toEqual(['SR']);
  });

  it('draws a question mark for a draft without recipients', async () => {
    await renderSettled(<ThreadAvatar people={[]} />);

    expect(listInitials()).toEqual(['?']);
  });
});

it('draws an account with the initial of its short name', async () => {
  const account = { shortName: 'Work', email: self.email, colorIndex: 0 };

  await renderSettled(<AccountAvatar account={account} />);

  expect(listInitials()).toEqual(['W']);
});

describe('VerifiedMark', () => {
  it('appears with a verified logo', async () => {
    await renderSettled(<VerifiedMark address={fernbank} dmarc="pass" />);

    expect(screen.getByRole('img', { name: 'Verified sender' })).toBeOnTheScreen();
  });

  it('does not appear for a passing sender without a logo', async () => {
    await renderSettled(<VerifiedMark address={jonas} dmarc="pass" />);

    expect(screen.queryByRole('img')).toBeNull();
  });
});

describe('ForgeryNotice', () => {
  it('names the domain that could not be confirmed', async () => {
    await renderSettled(<ForgeryNotice address={fernbank} dmarc="fail" />);

    expect(screen.getByRole('alert')).toHaveTextContent(/came from fernbank\.test/);
  });

  it('does not appear when the provider reports no result', async () => {
    await renderSettled(<ForgeryNotice address={fernbank} dmarc="none" />);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
