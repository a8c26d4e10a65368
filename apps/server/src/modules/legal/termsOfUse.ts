import {
  LISTING_LIFETIME_DAYS,
  QUOTE_REQUEST_TTL_DAYS,
  STORY_LIFETIME_HOURS,
  type LegalDocument,
} from '@townlane/contract';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  updatedOn: '2027-01-08',
  summary:
    'Townlane is free. Be honest, be kind, and post only what you have the right to post. Deals are between you and the other person; we never handle the money.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        'Anyone can browse. To post, review, request quotes or send messages you need an account, and you must be at least 18. By signing in you accept these terms.',
        'You sign in with a code that we email to you. Keep your mailbox secure and never share a code: you’re responsible for what happens in your account.',
      ],
    },
    {
      heading: 'What you post',
      paragraphs: [
        'Your text and photos stay yours. You allow us to store, resize and show them, in the app and on its web pages, for as long as you keep them on Townlane.',
        `Listings run for ${LISTING_LIFETIME_DAYS} days, quote requests for ${QUOTE_REQUEST_TTL_DAYS} days and stories for ${STORY_LIFETIME_HOURS} hours.`,
      ],
    },
    {
      heading: 'What isn’t allowed',
      paragraphs: [
        'We have no tolerance for objectionable content or abusive behaviour. That includes:',
      ],
      items: [
        'Scams, spam, and misleading prices, photos or claims.',
        'Harassment, threats, hate speech, and discrimination in housing or jobs.',
        'Sexual or violent content, and anything that exploits or endangers children.',
        'Illegal, stolen, counterfeit or dangerous goods and services.',
        'Reviews that are fake, paid for, or about your own business or a competitor.',
        'Pretending to be another person or business, or sharing someone’s private details.',
        'Text or photos that you don’t have the right to use.',
        'Collecting other people’s data, or disrupting the service.',
      ],
    },
    {
      heading: 'Businesses',
      paragraphs: [
        'Register or claim a business only if you’re allowed to represent it, and keep its details accurate. You’re responsible for your licenses, your offers and your campaigns.',
        'Some profiles come from public data and have no owner yet. They name their source and may be out of date.',
      ],
    },
    {
      heading: 'Deals are between you',
      paragraphs: [
        'Townlane introduces people. We aren’t a party to any sale, rental, job or accepted offer, we take no payments, and we don’t inspect goods or check qualifications. See things in person before you pay a deposit.',
      ],
    },
    {
      heading: 'Reports and moderation',
      paragraphs: [
        'Use Report in the “…” menu of anything that breaks these terms, or press and hold a message. You can block a person from your chat with them.',
        'Moderators review reports, and content that contains a watched term. They can hide content and suspend accounts. You’ll see the reason on your hidden content, or when you sign in to a suspended account. If you think we got it wrong, contact us and we’ll look again.',
      ],
    },
    {
      heading: 'Leaving',
      paragraphs: [
        'You can delete your account at any time with “Delete my data” in Profile. The privacy notice explains what happens next.',
      ],
    },
    {
      heading: 'Our responsibility',
      paragraphs: [
        'We provide Townlane as it is, and can’t promise that it’s always available or that what people post is true. As far as the law allows, we aren’t liable for what users post or for deals between them. Your rights as a consumer aren’t affected.',
        'When these terms change, we update the date at the top.',
      ],
    },
  ],
};
