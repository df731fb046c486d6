import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useLanguage } from '../hooks/language';
import { IconButton } from './button';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { edged, filled } from './paint';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space } from './tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field whose label already stands beside it. Screen readers still get it. */
  labelHidden?: boolean;
  hint?: string | null;
  error?: string | null;
  /** Inside the frame: an icon, a unit, a small button. */
  start?: ReactNode;
  end?: ReactNode;
  ref?: Ref<TextInput>;
}

/** With `secureTextEntry` it has a button that shows what was typed. */
export function TextField({
  label,
  labelHidden,
  hint,
  error,
  start,
  end,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useLanguage();
  const { colors, type, direction, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const calmEdge = focused ? colors.brand : colors.quiet;
  const edge = error ? colors.danger : calmEdge;

  return (
    <Stack gap="xs">
      {!labelHidden && <Text strong>{label}</Text>}
      <View
        style={[
          styles.frame,
          filled(colors.plate),
          edged(edge),
          focused && [styles.lit, { outlineColor: edge }],
        ]}
      >
        {start}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={dark ? 'dark' : 'light'}
          secureTextEntry={secureTextEntry && !revealed}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            type.body,
            styles.input,
            input.multiline && styles.multiline,
            { color: colors.ink, textAlign: direction === 'rtl' ? 'right' : 'left' },
          ]}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off' : 'eye'}
            label={t(revealed ? 'field.conceal' : 'field.reveal')}
            color="quiet"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {end}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Inline role="alert" aria-live="polite" gap="xs">
      <Icon icon="circle-alert" color="danger" size={16} />
      <Text variant="caption" strong color="danger">
        {message}
      </Text>
    </Inline>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useLanguage();
  return (
    <TextField
      {...props}
      labelHidden
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      start={
        <View style={styles.lens}>
          <Icon icon="search" color="quiet" size={20} />
        </View>
      }
      end={
        props.value !== '' && (
          <IconButton
            icon="x"
            label={t('field.clear')}
            color="quiet"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

/** A search field from edge to edge, for a screen's `top`. */
export function SearchBar(props: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, filled(colors.plate), edged(colors.edge)]}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.sm, borderBottomWidth: size.hairline },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: size.hairline,
    borderRadius: size.corner,
  },
  lit: { outlineWidth: size.hairline, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * size.target, verticalAlign: 'top' },
  lens: { paddingStart: space.md },
});
