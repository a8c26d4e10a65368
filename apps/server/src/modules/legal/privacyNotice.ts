import {
  NOTIFICATION_RETENTION_DAYS,
  PURGE_DELAY_DAYS,
  SIGN_IN_CODE_TTL_MINUTES,
  type LegalDocument,
} from '@townlane/contract';

import { SESSION_IDLE_DAYS } from '../auth';
import { UNUSED_UPLOAD_RETENTION_DAYS } from '../cleanup';

/** Describes what the software stores. Change it, and `updatedOn`, with any new personal data. */
export const PRIVACY_NOTICE: LegalDocument = {
  title: 'Privacy notice',
  updatedOn: '2027-01-08',
  summary:
    'We keep what you give us so that Townlane works. We show no ads, sell no data and never store where your phone is. You can download or delete your data at any time.',
  sections: [
    {
      heading: 'What we collect',
      paragraphs: [
        'We use this data to provide the service that you ask for, and to keep it safe.',
      ],
      items: [
        'Your account: email address, name, chosen city, when you accepted the terms, and a photo and phone number if you add them.',
        'What you post: businesses, reviews, listings, quote requests, offers, campaigns, stories, events and their photos. We remove location and camera details from every photo.',
        'Your messages and their photos, and whether they’ve been read. They are stored on our server and aren’t end-to-end encrypted.',
        'Your choices: favourites, saved searches, events that interest you, people you block and reports you send.',
        'Your notifications and their settings, and your phone’s push token if you allow notifications.',
        'Your claims to a business, with the evidence that you send.',
        'Technical data: your network address, used to limit abuse, and your account id or a random install id, used to count one view of a business a day.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'If you allow it, your phone’s position is sent with a request to find your city or measure distances. We don’t store it or write it to our logs, and saved searches don’t include it.',
        'A pin that you place on a business, listing or event is stored. For private sellers, and businesses that travel to customers, we first round it to about 500 metres.',
      ],
    },
    {
      heading: 'Who sees what',
      paragraphs: ['Other users never see your account’s email address or phone number.'],
      items: [
        'Everyone can see what you publish, also through shared links on the web. Your name and photo appear on your reviews and listings.',
        'Businesses in the category and city that you choose see your quote request, with your first name. An offer is seen only by its business and the customer. Moderators see its note when it’s reported or contains a watched term.',
        'A chat is seen by its two members. Messages, like posts, are checked automatically against a list of watched terms. Moderators see a single message when it’s reported or contains such a term, never the rest of the chat.',
        'Moderators see reports, with a copy of the reported content, and business claims. Authors aren’t told who reported them.',
        'Business owners see how many people viewed their page, not who.',
      ],
    },
    {
      heading: 'Services that help us',
      paragraphs: ['Besides our hosting provider, and authorities where the law requires it:'],
      items: [
        'Our email provider delivers sign-in codes and notification emails.',
        'Apple and Google deliver push notifications. They and our push gateway receive your push token and the notification’s text.',
        'Mapbox draws the maps, and receives your network address and the area shown. Its telemetry is turned off.',
        'Sentry receives crash reports with your phone’s model and the app’s version. We leave out your account, position and messages.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: ['Your data stays until you delete it or your account. In particular:'],
      items: [
        `Sign-in codes expire after ${SIGN_IN_CODE_TTL_MINUTES} minutes. A session and its push token end when you sign out, or after ${SESSION_IDLE_DAYS} days without use.`,
        'Network addresses are erased within a few hours, and the ids that count views when the day ends.',
        `Notifications are erased after ${NOTIFICATION_RETENTION_DAYS} days.`,
        `Expired stories are erased within a day. A photo that nothing uses is erased once it’s ${UNUSED_UPLOAD_RETENTION_DAYS} days old.`,
        'A business that you delete leaves view, but its record stays with your account so that customers keep their offers and chats.',
        'Reports and moderators’ decisions, with their copy of the content, stay until its author’s account is deleted.',
        'Your phone keeps recent lists, chats and drafts for offline use, until you sign out.',
      ],
    },
    {
      heading: 'Deleting your account',
      paragraphs: [
        `Choose “Delete my data” in Profile, or use our web page. You’re signed out and your posts are hidden at once. After ${PURGE_DELAY_DAYS} days, or sooner if a moderator completes your request, we erase your account, posts, messages and photos for good. Until then you can sign in to cancel.`,
        'People you chatted with keep their own messages, and see you as “Deleted user”.',
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        '“Download my data” in Profile gives you a copy of your data, and you can correct your details and posts in the app. You can withdraw location and notification permissions in your phone’s settings.',
        'Contact us to object to or restrict how we use your data. You can also complain to your data protection authority. Townlane isn’t meant for anyone under 18.',
      ],
    },
  ],
};
