import { type FieldProblem, westernDigits } from '@poultry-market/domain';
import { type ReactElement, use, useEffect, useId, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { useWords } from '@/context/language';
import { useTheme } from '@/context/theme';
import { cn } from '@/lib/look/cn';
import { IconButton } from './button';
import { type BoundFieldProps, Field, fieldBox } from './field';
import { Eye, EyeOff } from './icons';
import { useKeyboardHeight } from './keyboard';
import { RevealContext } from './reveal';
import { Text } from './text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  title: { autoComplete: 'off' },
  message: { multiline: true, textAlignVertical: 'top' },
  // On Android "words" is also the decimal flag's bit, which React Native clears for any other value.
  decimal: { inputMode: 'decimal', autoComplete: 'off', autoCapitalize: 'words' },
  whole: { inputMode: 'numeric', autoComplete: 'off' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  phoneIdentifier: { inputMode: 'tel', autoComplete: 'username', ...VERBATIM },
  identifier: { inputMode: 'email', autoComplete: 'username', ...VERBATIM },
  password: { autoComplete: 'current-password', ...VERBATIM },
  newPassword: { autoComplete: 'new-password', ...VERBATIM },
} as const satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<Values, Output> {
  kind: keyof typeof KINDS;
  unit?: string;
  /** A control at the end of the box. */
  trailing?: ReactElement;
  onSubmit?: () => void;
  /** Better words for some problems than the catalogue's general ones. */
  problemTexts?: Partial<Record<FieldProblem, string>>;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint, locked, kind, unit, trailing, onSubmit, problemTexts } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { t, isRtl } = useWords();
  const { colors } = useTheme();
  const messageId = useId();
  const input = useRef<TextInput>(null);
  const reveal = use(RevealContext);
  const keyboardHeight = useKeyboardHeight();
  useEffect(() => {
    if (keyboardHeight > 0 && input.current?.isFocused()) reveal(input.current);
  }, [keyboardHeight, reveal]);
  const [shownByChoice, setRevealed] = useState<boolean | null>(null);
  // Nobody can check a new password that they cannot see.
  const revealed = shownByChoice ?? kind === 'newPassword';

  const problem = fieldState.error?.message;
  const secret = kind === 'password' || kind === 'newPassword';
  // Digits typed with spaces would swap their groups in a right-to-left box.
  const leftToRight = kind !== 'name' && kind !== 'title' && kind !== 'message';
  const web = Platform.OS === 'web';

  return (
    <Field
      label={label}
      hint={hint}
      problem={problemTexts?.[problem as FieldProblem] ?? problem}
      messageId={messageId}
      formRef={ref}
      onFocused={() => input.current?.focus()}
    >
      <View className={fieldBox({ invalid: fieldState.invalid, locked })}>
        <TextInput
          ref={input}
          value={value}
          // Arabic digits swap their groups even in a left-to-right box, and Western ones do not.
          onChangeText={(text) => onChange(leftToRight && !secret ? westernDigits(text) : text)}
          onBlur={onBlur}
          onSubmitEditing={onSubmit}
          readOnly={locked}
          secureTextEntry={secret && !revealed}
          aria-label={label}
          accessibilityHint={unit}
          className={cn(
            'min-h-12 min-w-0 flex-1 px-3 py-2 font-regular text-base web:outline-none',
            kind === 'message' && 'min-h-20',
          )}
          style={{
            color: colors[locked ? 'muted-foreground' : 'foreground'],
            // Unlike Text, an input never flips its side by itself.
            textAlign: isRtl ? 'right' : 'left',
            ...(leftToRight && !web && { direction: 'ltr', writingDirection: 'ltr' }),
          }}
          {...(web && {
            dir: leftToRight ? 'ltr' : 'auto',
            'aria-invalid': fieldState.invalid,
            'aria-describedby': messageId,
          })}
          {...KINDS[kind]}
        />
        {!!unit && (
          <Text variant="label" color="muted-foreground" className="pe-3">
            {unit}
          </Text>
        )}
        {trailing}
        {secret && (
          <IconButton
            label={t(revealed ? 'auth.hidePassword' : 'auth.showPassword')}
            icon={revealed ? EyeOff : Eye}
            color="muted-foreground"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}
