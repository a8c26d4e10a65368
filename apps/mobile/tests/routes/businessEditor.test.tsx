import { act, fireEvent, screen } from '@testing-library/react-native';
import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { backend } from '../support/backend';
import { fillInput, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PIN = { lat: 41.9152, lng: -87.6485 };

async function dragPin(position: object) {
  const map = await screen.findByTestId('pin-map');
  await act(async () => void fireEvent(map, 'dragPin', position));
}

describe('registration', () => {
  async function openLocationStep(name = 'Reed Plumbing', appOptions = {}) {
    const user = await createTestUser(backend);
    const city = (await user.get(`/cities/${CHICAGO_ID}`)).body;
    await renderApp({ path: '/businesses/new', city, user, ...appOptions });
    await fillInput('Business name', name);
    await pressControl(/^Category/);
    await fillInput('Search categories', 'plum');
    await pressControl('Plumbing', 'radio');
    await pressControl('Next');
  }

  async function continueToPreview(phone = '312 555 0142') {
    await fillInput('Address', '1840 N Halsted St');
    await dragPin(PIN);
    await pressControl('Next');
    await fillInput('Phone', phone);
    await pressControl('Next');
    await pressControl('Next');
  }

  it('says that a suggested street’s pin is approximate', async () => {
    await openLocationStep();

    await fillInput('Address', '1840 N Hals');
    await pressControl(/Halsted St/, 'radio');

    expect(await screen.findByText(/We found the street, but not the door/)).toBeOnTheScreen();
  });

  it('refuses a pin far from the city', async () => {
    await openLocationStep();

    await dragPin({ lat: 51.5, lng: -0.12 });

    expect(await screen.findByText('That spot is too far from Chicago.')).toBeOnTheScreen();
  });

  it('warns about a similar name and still publishes', async () => {
    await createTestBusiness(await createTestUser(backend), { ...PIN, name: 'Ben’s Drains' });
    await openLocationStep('Bens Drains');
    await continueToPreview();
    await screen.findByText('Is it already listed?');

    await pressControl('Publish');

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it('offers push notifications after publishing', async () => {
    await openLocationStep('Quick Valve', { hasSeenPushPrompt: false });
    await continueToPreview();

    await pressControl('Publish');

    expect(await screen.findByText('Turn on notifications?')).toBeOnTheScreen();
  });

  it('returns to a phone number that the server refuses', async () => {
    await openLocationStep();
    await continueToPreview('555 01');

    await pressControl('Publish');

    expect(await screen.findByText(/Enter the full phone number/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555 01');
  });
});

describe('the editor', () => {
  /** Returns a function that saves the form and resolves to the stored business. */
  async function openEditor(overrides = {}) {
    const user = await createTestUser(backend);
    const { id } = await createTestBusiness(user, { ...PIN, ...overrides });
    await renderApp({ path: `/businesses/${id}/edit`, user });
    await screen.findByLabelText('Business name');

    return async function saveChanges() {
      await pressControl('Save changes');
      await screen.findByText('Changes saved');
      return (await user.get(`/businesses/${id}`)).body;
    };
  }

  it('applies one day’s hours to other days', async () => {
    const saveChanges = await openEditor();
    await pressControl('Weekdays', 'radio');

    await pressControl(/^Friday/);
    await pressControl('Sat', 'checkbox');
    await pressControl(/^Closes/);
    await fillInput('Picker value', '02:00');
    await pressControl('Apply to 2 days');

    expect((await saveChanges()).hours).toMatchObject({
      thu: [{ open: '09:00', close: '17:00' }],
      fri: [{ open: '09:00', close: '02:00' }],
      sat: [{ open: '09:00', close: '02:00' }],
    });
  });

  it('refuses overlapping hours', async () => {
    await openEditor({ hours: { mon: [{ open: '09:00', close: '17:00' }] } });

    await pressControl(/^Monday/);
    await pressControl('Add hours');
    await pressControl(/^Reopens/);
    await fillInput('Picker value', '16:00');

    expect(screen.getByText('These hours overlap.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  it('restores custom hours after a preset', async () => {
    const hours = { tue: [{ open: '10:15', close: '13:00' }] };
    const saveChanges = await openEditor({ hours });

    await pressControl('Always open', 'radio');
    await pressControl('Custom', 'radio');

    expect((await saveChanges()).hours).toMatchObject(hours);
  });

  it('moves the pin with the address', async () => {
    const saveChanges = await openEditor();

    await fillInput('Address', '2000 W Roscoe St');

    expect((await saveChanges()).lat).toBeCloseTo(41.943, 2);
  });

  it('can keep the pin through an address correction', async () => {
    const saveChanges = await openEditor();

    await fillInput('Address', '1840 N Halsted St, Suite 2');
    await pressControl('Keep my earlier pin');

    expect(await saveChanges()).toMatchObject(PIN);
  });

  it('saves an uploaded photo', async () => {
    const saveChanges = await openEditor();

    await pressControl('Add photos');
    await pressControl('Choose from library');
    await screen.findByText('Cover');

    expect((await saveChanges()).photoUrls).toHaveLength(1);
  });

  it('deletes the business after a confirmation', async () => {
    await openEditor();

    await pressControl('Delete business');
    await pressControl('Delete');

    expect(await screen.findByText('Business deleted')).toBeOnTheScreen();
  });

  it('is refused to another user', async () => {
    const { id } = await createTestBusiness(await createTestUser(backend));

    await renderApp({ path: `/businesses/${id}/edit`, user: await createTestUser(backend) });

    expect(await screen.findByText('This isn’t your business')).toBeOnTheScreen();
  });
});
