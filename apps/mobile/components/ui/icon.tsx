import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '@/context/language';
import { useTheme } from '@/context/theme';
import { cn } from '@/lib/look/cn';
import type { ColorName } from '@/lib/look/palette';
import { ArrowLeft, LogOut, type LucideIcon, Send } from './icons';
import { type Tone, TONES } from './tones';

const POINTING = new Set([ArrowLeft, LogOut, Send]);
const MIRRORED = { transform: [{ scaleX: -1 }] };

interface IconProps {
  glyph: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: Glyph, color = 'foreground', size = 20 }: IconProps): ReactElement {
  const mirrored = useWords().isRtl && POINTING.has(Glyph);
  return (
    <View aria-hidden style={mirrored && MIRRORED}>
      <Glyph color={useTheme().colors[color]} size={size} />
    </View>
  );
}

interface IconTileProps {
  glyph: LucideIcon;
  tone: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ glyph, tone, size = 32, round }: IconTileProps): ReactElement {
  return (
    <View
      className={cn(
        'items-center justify-center border',
        round ? 'rounded-full' : 'rounded-xl',
        TONES[tone].tint,
      )}
      style={{ width: size, height: size }}
    >
      <Icon glyph={glyph} color={TONES[tone].color} size={size / 2} />
    </View>
  );
}
