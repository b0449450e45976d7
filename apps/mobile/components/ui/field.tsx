import {
  type PropsWithChildren,
  type ReactElement,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { useWords } from '@/context/language';
import { cn } from '@/lib/look/cn';
import { Icon } from './icon';
import type { LucideIcon } from './icons';
import { RevealContext } from './reveal';
import { Text } from './text';

/** What every field takes to sit in a form. */
export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string | null;
  locked?: boolean;
}

interface FieldProps extends PropsWithChildren {
  label: string;
  hint?: string | null;
  /** A problem's key, or ready words. */
  problem?: string;
  messageId?: string;
  /** The form focuses the first field that is wrong, which brings it and its message into view. */
  formRef?: Ref<{ focus: () => void }>;
  onFocused?: () => void;
}

export function Field({
  label,
  hint,
  problem,
  messageId,
  formRef,
  onFocused,
  children,
}: FieldProps): ReactElement {
  const words = useWords();
  const reveal = use(RevealContext);
  const box = useRef<View>(null);
  const [timesFocused, setTimesFocused] = useState(0);
  useImperativeHandle(formRef, () => ({
    focus() {
      onFocused?.();
      setTimesFocused((times) => times + 1);
    },
  }));
  useEffect(() => {
    if (timesFocused > 0 && box.current) reveal(box.current);
  }, [timesFocused, reveal]);

  return (
    <View ref={box} collapsable={false} className="gap-1">
      <Text variant="label">{label}</Text>
      {children}
      {problem ? (
        <Text key="problem" id={messageId} variant="label" color="danger" role="alert" aria-live="polite">
          {words.problem(problem)}
        </Text>
      ) : (
        !!hint && (
          <Text id={messageId} variant="secondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export function fieldBox({ invalid, locked }: { invalid?: boolean; locked?: boolean }): string {
  return cn(
    'min-h-12 flex-row items-center rounded-xl border web:focus-within:outline web:focus-within:outline-2 web:focus-within:outline-primary',
    locked ? 'border-border bg-muted' : 'border-outline bg-muted/40',
    invalid && 'border-danger web:focus-within:outline-danger',
  );
}

interface PickerBoxProps {
  label: string;
  value: string;
  icon: LucideIcon;
  onPress: () => void;
  invalid?: boolean;
  locked?: boolean;
}

/** Looks like a field, and opens a picker. */
export function PickerBox({ label, value, icon, onPress, invalid, locked }: PickerBoxProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      disabled={locked}
      onPress={onPress}
      className={cn(fieldBox({ invalid, locked }), 'gap-2 px-3 py-2 active:opacity-70')}
    >
      <Text color={locked ? 'muted-foreground' : 'foreground'} className="flex-1">
        {value}
      </Text>
      <Icon glyph={icon} color="muted-foreground" />
    </Pressable>
  );
}
