import { DEMO_ACCOUNTS } from '../demo/accounts';
import type { DevSettings } from './devSettings';

export function formatSummary({
  apiPort,
  metroPort,
  previewPort,
  lanAddress,
}: DevSettings): string {
  const accountLines = Object.values(DEMO_ACCOUNTS).map(
    ({ email, displayName }) => `  ${email.padEnd(24)}${displayName}`,
  );
  return `
Townlane is running. Choose Chicago to see the demo city.

  Browser preview         http://localhost:${previewPort}/phone.html
  Without the frame       http://localhost:${previewPort}
  Development build       http://${lanAddress ?? 'localhost'}:${metroPort} (see docs/phone-builds.md)
  API                     http://localhost:${apiPort}

Demo accounts (any other address signs up; sign-in codes are printed here):

${accountLines.join('\n')}

Press Ctrl-C to stop.
`;
}
