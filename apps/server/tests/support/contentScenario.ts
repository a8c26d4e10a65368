import { randomUUID } from 'node:crypto';

import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestConversation, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestModerator } from '@townlane/dev/testing/factories/moderation';
import {
  createTestCampaign,
  createTestEvent,
  createTestStory,
} from '@townlane/dev/testing/factories/promotions';
import { createTestOffer, createTestQuoteRequest } from '@townlane/dev/testing/factories/quotes';
import { createTestReply, createTestReview } from '@townlane/dev/testing/factories/reviews';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';

const TEXT_ONLY_TYPES = ['review', 'review_reply', 'offer_note'];

/**
 * An author with one record of each reportable type, and a viewer who may see them all. The text of
 * each record is `texts[type]`, which starts with the unique word `marker`.
 */
export async function createContentScenario(server) {
  const city = await server.allocateCity();
  const cityId = city.id;
  const marker = `zq${randomUUID()
    .slice(0, 8)
    .replace(/\d/g, (digit) => 'ghijklmnop'[digit])}`;
  const texts = {
    user: `${marker} person`,
    business: `${marker} plumbing`,
    review: `${marker} opinion`,
    review_reply: `${marker} answer`,
    listing: `${marker} sofa`,
    story: `${marker} caption`,
    campaign: `${marker} discount`,
    event: `${marker} workshop`,
    quote_request: `${marker} faucet`,
    offer_note: `${marker} warranty`,
    message: `${marker} greeting`,
  };

  const moderator = await createTestModerator(server);
  const viewer = await createTestUser(server);
  const viewerBusiness = await createTestBusiness(viewer, { cityId });
  const author = await createTestUser(server, { displayName: texts.user });
  const images: Record<string, string> = {};
  for (const type of Object.keys(texts).filter((name) => !TEXT_ONLY_TYPES.includes(name))) {
    images[type] = await uploadTestImage(author);
  }

  await author.patch('/me', { avatarUrl: images.user }).expect(200);
  const business = await createTestBusiness(author, {
    cityId,
    name: texts.business,
    logoUrl: images.business,
  });
  const conversation = await createTestConversation(viewer, { businessId: business.id });
  const viewerReview = await createTestReview(viewer, business.id);
  const viewerRequest = await createTestQuoteRequest(viewer, { cityId });
  const records = {
    user: author,
    business,
    review: await createTestReview(author, viewerBusiness.id, { text: texts.review }),
    review_reply: await createTestReply(author, viewerReview.id, texts.review_reply),
    listing: await createTestListing(author, {
      cityId,
      title: texts.listing,
      photoUrls: [images.listing],
    }),
    story: await createTestStory(author, business, {
      caption: texts.story,
      mediaUrl: images.story,
    }),
    campaign: await createTestCampaign(author, business, {
      title: texts.campaign,
      imageUrl: images.campaign,
    }),
    event: await createTestEvent(author, business, { title: texts.event, imageUrl: images.event }),
    quote_request: await createTestQuoteRequest(author, {
      cityId,
      title: texts.quote_request,
      photoUrls: [images.quote_request],
    }),
    offer_note: await createTestOffer(author, viewerRequest.id, {
      businessId: business.id,
      note: texts.offer_note,
    }),
    message: await sendTestMessage(server, author, conversation.id, texts.message),
  };
  const ids = Object.fromEntries(Object.entries(records).map(([type, { id }]) => [type, id]));

  return {
    city,
    marker,
    texts,
    images,
    ids,
    author,
    viewer,
    moderator,
    viewerBusiness,
    viewerReview,
    viewerRequest,
    conversation,
  };
}
