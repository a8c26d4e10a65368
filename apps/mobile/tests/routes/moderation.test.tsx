import { randomInt } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { createTestChat, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import {
  createTestModerator,
  createTestReport,
  hideTestReport,
  suspendTestUser,
} from '@townlane/dev/testing/factories/moderation';
import {
  createTestCampaign,
  createTestEvent,
  createTestPublisher,
  createTestStory,
} from '@townlane/dev/testing/factories/promotions';
import { createReviewedBusiness, createTestReply } from '@townlane/dev/testing/factories/reviews';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';

import { backend } from '../support/backend';
import {
  fillInput,
  pressButtonNear,
  pressControl,
  setOnline,
  signInByCode,
} from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

const THANKS = 'Thanks. A moderator will take a look.';

async function createListing() {
  const seller = await createTestUser(backend);
  return { seller, listing: await createTestListing(seller, { title: `Sofa ${randomInt(1e9)}` }) };
}

async function createReportedListing() {
  const { seller, listing } = await createListing();
  const moderator = await createTestModerator(backend);
  const report = await createTestReport(moderator, 'listing', listing.id);
  return { seller, listing, moderator, report, path: `/moderation/reports/${report.id}` };
}

async function openListingReportSheet(user?) {
  const { listing } = await createListing();
  await renderApp({ path: `/listings/${listing.id}`, user });
  await pressControl('Listing options');
  await pressControl('Report listing');
}

async function sendReport(reason) {
  await pressControl(reason, 'radio');
  await pressControl('Send report');
}

async function createPromotionPath(createPromotion, getPath) {
  const { owner, business } = await createTestPublisher(backend);
  return getPath(await createPromotion(owner, business));
}

describe('the moderation queue', () => {
  it('is refused to an ordinary user', async () => {
    await renderApp({ path: '/moderation', user: await createTestUser(backend) });

    expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
  });

  it('opens from a moderator’s profile and leads to a report', async () => {
    const { moderator } = await createReportedListing();
    await renderApp({ path: '/profile', user: moderator });

    await pressControl(/Moderation queue/);
    await pressControl(/1 report/);

    expect(await screen.findByText(/As reported/)).toBeOnTheScreen();
  });

  it('offers Retry when the server fails', async () => {
    failRequests(/GET \/reports/);

    await renderApp({ path: '/moderation', user: await createTestModerator(backend) });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('restores hidden content from History', async () => {
    const { listing, moderator, report } = await createReportedListing();
    await hideTestReport(moderator, report);
    await renderApp({ path: '/moderation', user: moderator });

    await pressControl('History', 'radio');
    await pressButtonNear(listing.title, 'Restore');
    await pressControl('Restore it');

    await screen.findByText('Restored');
    expect((await moderator.get(`/listings/${listing.id}`)).status).toBe(200);
  });

  it('adds a watched term', async () => {
    const term = `term${randomInt(1e9)}`;
    await renderApp({ path: '/moderation', user: await createTestModerator(backend) });

    await pressControl('Terms', 'radio');
    await fillInput('Word or phrase', term);
    await pressControl('Add term');

    expect(await screen.findByText(term)).toBeOnTheScreen();
  });
});

describe('a report’s screen', () => {
  it('shows both versions of edited content', async () => {
    const { seller, listing, moderator, path } = await createReportedListing();
    await seller.patch(`/listings/${listing.id}`, { title: 'Harmless title' });

    await renderApp({ path, user: moderator });

    expect(await screen.findByText(listing.title)).toBeOnTheScreen();
    expect(screen.getByText('Harmless title')).toBeOnTheScreen();
  });

  it('hides the content with the typed reason', async () => {
    const { seller, listing, moderator, path } = await createReportedListing();
    await renderApp({ path, user: moderator });

    await pressControl('Hide');
    await fillInput('Reason', 'These photos aren’t yours.');
    await pressControl('Hide it');

    await screen.findByText('Hidden');
    const { body } = await seller.get(`/listings/${listing.id}`);
    expect(body.hiddenReason).toBe('These photos aren’t yours.');
  });

  it('dismisses the report', async () => {
    const { moderator, report, path } = await createReportedListing();
    await renderApp({ path, user: moderator });

    await pressControl('Dismiss');
    await pressControl('Dismiss report');

    await screen.findByText('Report dismissed');
    expect((await moderator.get(`/reports/${report.id}`)).body.status).toBe('resolved');
  });

  it('shows that another moderator decided first', async () => {
    const { moderator, report, path } = await createReportedListing();
    await renderApp({ path, user: moderator });
    await pressControl('Dismiss');
    await moderator.post(`/reports/${report.id}/dismiss`);

    await pressControl('Dismiss report');

    expect(await screen.findByText('This report has been handled.')).toBeOnTheScreen();
  });

  it('suspends the author', async () => {
    const { moderator, path } = await createReportedListing();
    await renderApp({ path, user: moderator });

    await pressControl('Suspend author');
    await pressControl('Scam', 'radio');
    await pressControl('Suspend account');

    expect(await screen.findByText('Suspended just now')).toBeOnTheScreen();
  });

  it('reinstates a suspended author', async () => {
    const { seller, moderator, path } = await createReportedListing();
    await suspendTestUser(moderator, seller.id);
    await renderApp({ path, user: moderator });

    await pressControl('Reinstate');
    await pressControl('Reinstate account');

    expect(await screen.findByRole('button', { name: 'Suspend author' })).toBeOnTheScreen();
  });

  it('starts no decision while offline', async () => {
    const { moderator, path } = await createReportedListing();
    const services = await renderApp({ path, user: moderator });
    await screen.findByText(/As reported/);
    await setOnline(services, false);

    await pressControl('Hide');

    expect(screen.queryByText('Hide from everyone?')).toBeNull();
  });
});

describe('the report sheet', () => {
  it.each([
    ['Business', async () => `/businesses/${(await createTestPublisher(backend)).business.id}`],
    [
      'Review',
      async () => `/businesses/${(await createReviewedBusiness(backend)).business.id}/reviews`,
    ],
    ['Campaign', () => createPromotionPath(createTestCampaign, ({ id }) => `/campaigns/${id}`)],
    ['Event', () => createPromotionPath(createTestEvent, ({ id }) => `/events/${id}`)],
    [
      'Story',
      () => createPromotionPath(createTestStory, (story) => `/stories/${story.businessId}`),
    ],
  ])('sends a report from the %s menu', async (label, createPath) => {
    await renderApp({ path: await createPath(), user: await createTestUser(backend) });

    await pressControl(`${label} options`);
    await pressControl(`Report ${label.toLowerCase()}`);
    await sendReport(/Spam|Scam/);

    expect(await screen.findByText(THANKS)).toBeOnTheScreen();
  });

  it('sends a report about a quote request', async () => {
    const { owner, request } = await createQuoteScenario(backend);
    await renderApp({
      path: `/businesses/${owner.businessId}/quote-requests/${request.id}`,
      user: owner,
    });

    await pressControl('Request options');
    await pressControl('Report quote request');
    await sendReport('Spam');

    expect(await screen.findByText(THANKS)).toBeOnTheScreen();
  });

  it('sends a report about an owner’s reply', async () => {
    const { owner, business, author, review } = await createReviewedBusiness(backend);
    await createTestReply(owner, review.id);
    await renderApp({ path: `/businesses/${business.id}/reviews`, user: author });
    await screen.findByRole('button', { name: 'Edit review' });

    await pressControl('Review options');
    await pressControl('Report reply');
    await sendReport('Spam');

    expect(await screen.findByText(THANKS)).toBeOnTheScreen();
  });

  it('sends a report about an offer’s note', async () => {
    const { customer, owner, request } = await createQuoteScenario(backend);
    await sendTestOffer(owner, request);
    await renderApp({ path: `/quote-requests/${request.id}`, user: customer });

    await pressControl('Request options');
    await pressControl('Report note from Northside Pipe Works');
    await sendReport('Spam');

    expect(await screen.findByText(THANKS)).toBeOnTheScreen();
  });

  it('sends a report about a received message', async () => {
    const { customer, owner, conversationId } = await createTestChat(backend);
    await sendTestMessage(backend, owner, conversationId, 'A rude line');
    await renderApp({ path: `/conversations/${conversationId}`, user: customer });

    fireEvent(await screen.findByText('A rude line'), 'longPress');
    await pressControl('Report message');
    await sendReport('Spam');

    expect(await screen.findByText(THANKS)).toBeOnTheScreen();
  });

  it('opens for a guest after sign-in', async () => {
    await openListingReportSheet();

    await signInByCode((await createTestUser(backend)).email);

    expect(await screen.findByRole('button', { name: 'Send report' })).toBeOnTheScreen();
  });

  it('asks for a reason', async () => {
    await openListingReportSheet(await createTestUser(backend));

    await pressControl('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('asks for details when no listed reason fits', async () => {
    await openListingReportSheet(await createTestUser(backend));

    await sendReport('Something else');

    expect(await screen.findByText('Tell us what’s wrong.')).toBeOnTheScreen();
  });

  it('keeps its input for a retry', async () => {
    await openListingReportSheet(await createTestUser(backend));
    const restoreRequests = failRequests(/POST \/reports/);
    await sendReport('Spam');
    await screen.findByRole('button', { name: 'Retry' });
    restoreRequests();

    await pressControl('Retry');

    expect(await screen.findByText(THANKS)).toBeOnTheScreen();
  });
});
