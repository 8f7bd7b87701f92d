import { scene } from '../support/scenes';
import { buildCheckedMessage, FERNBANK, getRow, openSenderCard } from './senders';

scene('sender pictures', async ({ page, app, demo: _demo, capture }) => {
  await getRow(page, 'Check in for Lisbon').getByTestId('avatar-logo').waitFor();
  await capture('avatars-contacts-offer');

  await page.getByRole('button', { name: 'Use contact photos' }).click();
  await page.getByTestId('avatar-contactPhoto').first().waitFor();
  await capture('avatars-inbox');

  await app.navigate('/sender?email=maya@harbor.test&name=Maya Lindqvist');
  await page.getByText('Photo from your contacts').waitFor();
  await capture('sender-card');

  await app.launch();
  await openSenderCard(page, 'Check in for Lisbon', 'Northwind Air');
  await capture('sender-card-logo');

  await app.launch();
  await app.navigate(
    '/sender?email=alexandria.featherstonehaugh@trustees.heritagetrust.test' +
      '&name=Alexandria Featherstonehaugh-Cholmondeley',
  );
  await capture('sender-card-empty');
});

scene('forged sender', async ({ page, app, user, logoWorker: _logoWorker, capture }) => {
  await user.addMessage({
    ...buildCheckedMessage(FERNBANK, 'Urgent: confirm your account', 'fail'),
    text: 'We have limited your account. Confirm your details within 24 hours to keep it open.',
  });
  await user.addMessage(
    buildCheckedMessage('Stackyard <hi@stackyard.test>', 'Your build passed', 'pass'),
  );
  await user.addMessage(buildCheckedMessage(FERNBANK, 'Your statement is ready', 'pass'));
  await app.addAccount(user);
  await getRow(page, 'Your build passed').getByTestId('avatar-logo').waitFor();
  await capture('avatars-forged-row');

  await getRow(page, 'Urgent').click();
  await capture('avatars-forged-message');

  await page.getByRole('button', { name: 'About Fernbank' }).click();
  await capture('sender-card-forged');
});
