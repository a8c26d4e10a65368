import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { pressBackButton } from '../support/backButton';
import { backend } from '../support/backend';
import { fillInput, pressControl, setOnline, signInByCode } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

async function requestCode() {
  await fillInput('Email', `${randomUUID()}@example.com`);
  await pressControl('Send code');
  await screen.findByText('Check your email');
}

describe('sign-in', () => {
  it('asks a new user for a name', async () => {
    await renderApp({ path: '/sign-in' });

    await signInByCode(`${randomUUID()}@example.com`);

    expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
  });

  it('returns a known user to the previous screen', async () => {
    const user = await createTestUser(backend);
    await renderApp({ path: '/sign-in' });

    await signInByCode(user.email);

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('shows a malformed email’s message beside the field', async () => {
    await renderApp({ path: '/sign-in' });

    await fillInput('Email', 'dana@');
    await pressControl('Send code');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  });

  it('announces a field’s error to the screen reader', async () => {
    const { screenReader } = await renderApp({ path: '/sign-in' });

    await pressControl('Send code');

    await waitFor(() =>
      expect(screenReader.announceText).toHaveBeenCalledWith(
        expect.stringMatching(/^Email: Enter/),
      ),
    );
  });

  it('stays on the code step after a wrong code', async () => {
    await renderApp({ path: '/sign-in' });
    await requestCode();

    await fillInput('Sign-in code', '000 000');

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  });

  it('keeps the email and offers Retry when the server fails', async () => {
    await renderApp({ path: '/sign-in' });
    failRequests(/POST \/auth/);

    await fillInput('Email', 'dana@example.com');
    await pressControl('Send code');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('dana@example.com');
  });

  it('disables sending while offline', async () => {
    const services = await renderApp({ path: '/sign-in' });

    await setOnline(services, false);

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeDisabled();
  });

  it('returns to the email step on Android’s Back', async () => {
    await renderApp({ path: '/sign-in' });
    await requestCode();

    await pressBackButton();

    expect(screen.getByText('Sign in to Townlane')).toBeOnTheScreen();
  });

  it('returns to the code step after a restart', async () => {
    const services = await renderApp({ path: '/sign-in' });
    await requestCode();

    restartApp(services);

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  it('opens when the server rejects the stored session', async () => {
    const user = await createTestUser(backend);
    await user.post('/auth/signout').expect(204);

    await renderApp({ user });

    expect(await screen.findByText('Sign in to Townlane')).toBeOnTheScreen();
  });
});
