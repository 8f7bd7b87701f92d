import { screen } from '@testing-library/react-native';

import { createTestHarness } from '@/testing/harness';
import { renderWithProviders } from '@/testing/render';

import { AboutScreen } from './AboutScreen';

it('names the gateway that the app uses', () => {
  const harness = createTestHarness({ services: { gatewayUrl: 'https://mail.example.test' } });

  renderWithProviders(<AboutScreen />, { harness });

  expect(screen.getByText(/gateway is https:\/\/mail.example.test/)).toBeOnTheScreen();
});
