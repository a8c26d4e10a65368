import type { ErrorDefinition } from '../common';

export const UPLOAD_ERRORS = {
  file_too_large: { status: 413, message: 'That photo is over 5 MB. Choose a smaller one.' },
  too_many_pixels: {
    status: 413,
    message: 'That photo is over 50 megapixels. Choose a smaller one.',
  },
  unsupported_image: { status: 415, message: 'Choose a JPEG or PNG photo.' },
  corrupt_image: { status: 400, message: 'That photo is damaged. Choose another one.' },
} satisfies Record<string, ErrorDefinition>;
