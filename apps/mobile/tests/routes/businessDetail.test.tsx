import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createReviewedBusiness, createTestReviews } from '@townlane/dev/testing/factories/reviews';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { Platform } from 'react-native';

import { backend } from '../support/backend';
import { fillInput, pressControl, setOnline, signInByCode } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

const PIN = { lat: 41.9152, lng: -87.6485 };

async function openBusiness(overrides = {}, user = undefined) {
  const business = await createTestBusiness(await createTestUser(backend), overrides);
  const services = await renderApp({ path: `/businesses/${business.id}`, user });
  await screen.findByRole('heading', { name: business.name });
  return services;
}

async function submitReview(text: string) {
  await pressControl('Write review');
  await pressControl('4 stars', 'radio');
  await fillInput('Your review', text);
  await pressControl('Post review');
}

describe('the business page', () => {
  it.each([
    ['Call', 'button', 'tel:+13125550142'],
    ['example.com', 'link', 'https://www.example.com/'],
    [
      'Directions',
      'button',
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=41.9152,-87.6485',
        android: 'geo:41.9152,-87.6485?q=41.9152,-87.6485',
      }),
    ],
  ])('opens %s in another app', async (name, role, expectedUrl) => {
    const services = await openBusiness({ ...PIN, website: 'www.example.com/' });

    await pressControl(name, role);

    expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('gives directions to the address when the pin is approximate', async () => {
    const services = await openBusiness();

    await pressControl('Directions');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('=1840%20N%20Halsted%20St%2C%20Chicago'),
    );
  });

  it('says that a distance is approximate and from the city centre', async () => {
    await openBusiness();

    expect(screen.getByText(/about\s.+ from the city centre/)).toBeOnTheScreen();
  });

  it('has no directions to a business that travels to customers', async () => {
    await openBusiness({ travelsToCustomers: true });

    expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
  });

  it('shows the week’s hours in a sheet', async () => {
    await openBusiness({ hours: { mon: [{ open: '09:00', close: '17:30' }] } });

    await pressControl(/^(Open until|Closed|Closes soon)/);

    expect(await screen.findByText(/9\sAM – 5:30\sPM/)).toBeOnTheScreen();
  });

  it('shows the not-found state for an unknown id', async () => {
    await renderApp({ path: `/businesses/${randomUUID()}` });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('explains why a review cannot be written offline', async () => {
    await setOnline(await openBusiness(), false);

    await pressControl('Write review');

    expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
  });
});

describe('writing a review', () => {
  it('resumes after a guest signs in', async () => {
    await openBusiness();

    await pressControl('Write review');
    await signInByCode((await createTestUser(backend)).email);

    expect(await screen.findByRole('button', { name: 'Post review' })).toBeOnTheScreen();
  });

  it('resumes with the existing review of the user who signs in', async () => {
    const { business, author, review } = await createReviewedBusiness(backend);
    await renderApp({ path: `/businesses/${business.id}` });

    await pressControl('Write review');
    await signInByCode(author.email);

    expect(await screen.findByDisplayValue(review.text)).toBeOnTheScreen();
  });

  it('is refused to the owner', async () => {
    const { business, owner } = await createReviewedBusiness(backend);

    await renderApp({ path: `/businesses/${business.id}/review`, user: owner });

    expect(await screen.findByText('This is your business')).toBeOnTheScreen();
  });

  it('shows the length rule beside a short text', async () => {
    await openBusiness({}, await createTestUser(backend));

    await submitReview('Fine');

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  it('posts the kept text on a retry', async () => {
    await openBusiness({}, await createTestUser(backend));
    const restoreRequests = failRequests(/POST .*reviews/);
    await submitReview('Quick and friendly.');
    await screen.findByRole('button', { name: 'Retry' });
    restoreRequests();

    await pressControl('Retry');

    expect(await screen.findByText('Quick and friendly.')).toBeOnTheScreen();
  });
});

describe('an existing review', () => {
  it('can be edited by its author', async () => {
    const { business, author } = await createReviewedBusiness(backend);
    await renderApp({ path: `/businesses/${business.id}`, user: author });

    await pressControl('Edit review');
    await pressControl('2 stars', 'radio');
    await pressControl('Save review');

    expect(await screen.findByLabelText('2 stars: 1 review')).toBeOnTheScreen();
  });

  it('can be deleted by its author', async () => {
    const { business, author } = await createReviewedBusiness(backend);
    await renderApp({ path: `/businesses/${business.id}`, user: author });

    await pressControl('Review options');
    await pressControl('Delete review');
    await pressControl('Delete');

    expect(await screen.findByText(/No reviews yet/)).toBeOnTheScreen();
  });

  it('shows the owner’s reply', async () => {
    const { business, owner } = await createReviewedBusiness(backend);
    await renderApp({ path: `/businesses/${business.id}/reviews`, user: owner });

    await pressControl('Reply');
    await fillInput('Your reply', 'Thank you, Dana!');
    await pressControl('Post reply');

    expect(await screen.findByText('Thank you, Dana!')).toBeOnTheScreen();
  });

  it('is filtered by its stars', async () => {
    const { business, review } = await createReviewedBusiness(backend);
    const [lowReview] = await createTestReviews(backend, business.id, [2]);
    await renderApp({ path: `/businesses/${business.id}/reviews` });

    await pressControl('2 stars', 'radio');

    expect(await screen.findByText(lowReview.text)).toBeOnTheScreen();
    expect(screen.queryByText(review.text)).toBeNull();
  });
});
