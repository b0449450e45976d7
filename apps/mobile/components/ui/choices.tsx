import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/look/cn';
import { Icon, IconTile } from './icon';
import { Check, type LucideIcon } from './icons';
import { Text } from './text';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: LucideIcon;
}

interface ChoicesProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  selected: Value | null;
  onSelect: (value: Value) => void;
  disabled?: boolean;
  /** Puts a box beside each choice that it answers for, to take several. A tap on the choice still takes it alone. */
  several?: (value: Value) => { checked: boolean; label: string; toggle: () => void } | undefined;
}

function Tick({ checked, round }: { checked: boolean; round?: boolean }): ReactElement {
  return (
    <View
      className={cn(
        'size-6 items-center justify-center border',
        round ? 'rounded-full' : 'rounded-md',
        checked ? 'border-primary bg-primary' : 'border-outline',
      )}
    >
      {checked && <Icon glyph={Check} color="primary-foreground" size={16} />}
    </View>
  );
}

export function Choices<Value extends string>({
  label,
  choices,
  selected,
  onSelect,
  disabled,
  several,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {choices.map((choice) => {
        const chosen = choice.value === selected;
        const box = several?.(choice.value);
        return (
          <View key={choice.value} className="flex-row items-center gap-1">
            <Pressable
              role="radio"
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onSelect(choice.value)}
              className={cn(
                'min-h-12 flex-1 flex-row items-center gap-3 rounded-xl border px-3 py-2 active:opacity-70',
                chosen || box?.checked ? 'border-primary bg-primary/10' : 'border-border bg-card',
                disabled && 'border-border bg-muted',
              )}
            >
              {choice.icon && <IconTile glyph={choice.icon} tone="primary" size={44} />}
              <View className="flex-1">
                <Text
                  variant="strong"
                  color={disabled ? 'muted-foreground' : chosen ? 'primary' : 'foreground'}
                >
                  {choice.label}
                </Text>
                {!!choice.detail && <Text variant="secondary">{choice.detail}</Text>}
              </View>
              {!box && <Tick checked={chosen} round />}
            </Pressable>
            {box && (
              <Pressable
                role="checkbox"
                aria-checked={box.checked}
                aria-label={box.label}
                onPress={box.toggle}
                className="size-12 items-center justify-center rounded-xl active:bg-muted"
              >
                <Tick checked={box.checked} />
              </Pressable>
            )}
          </View>
        );
      })}
    </View>
  );
}
