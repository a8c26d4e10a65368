import type { PublicUser } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { selectByHash } from '@/lib';
import { TONES, useTheme, type Tone } from '@/theme';

import { Text } from '../primitives/Text';
import { Photo } from './Photo';

const AVATAR_TONES: [Tone, ...Tone[]] = ['primary', 'highlight', 'success', 'warning'];

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  user: Pick<PublicUser, 'displayName' | 'avatarUrl'>;
  size?: number;
}

export function Avatar({ user, size = 40 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[selectByHash(AVATAR_TONES, user.displayName)];
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Text
        weight="bold"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(user.displayName)}
      </Text>
      {user.avatarUrl ? <Photo url={user.avatarUrl} /> : null}
    </View>
  );
}
