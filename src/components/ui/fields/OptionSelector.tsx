import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ModalSelector, { type IOption } from 'react-native-modal-selector';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing, typography } from '@/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { SearchField } from './SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** Consecutive options with the same `group` are listed under one heading. */
  group?: string;
}

interface OptionSelectorProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** The open list of react-native-modal-selector, restyled. Mount it to show it. */
export function OptionSelector<Value extends string | number>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSelectorProps<Value>) {
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matches = options.filter((option) =>
    option.label.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  function handleSelect(selectedValue: Value) {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <ModalSelector
      visible
      animationType="fade"
      data={buildRows(matches, value, handleSelect)}
      customSelector={<View />}
      header={
        <View className="gap-3 px-2.5 pb-2 pt-3">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {isSearchable && (
            <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search" />
          )}
          {matches.length === 0 && <Text color="textMuted">Nothing matches that.</Text>}
        </View>
      }
      closeOnChange={false}
      onModalClose={onClose}
      passThruProps={{ importantForAccessibility: 'no' }}
      cancelText="Cancel"
      cancelTextPassThruProps={{ role: 'button' }}
      touchableActiveOpacity={0.7}
      style={styles.anchor}
      overlayStyle={{
        ...styles.overlay,
        // A searchable list hangs from the top, so that its matches stay above the keyboard.
        justifyContent: isSearchable ? 'flex-start' : 'flex-end',
        paddingTop: insets.top + spacing.gutter,
        paddingBottom: insets.bottom + spacing.gutter,
      }}
      optionContainerStyle={styles.list}
      optionStyle={styles.option}
      sectionStyle={styles.section}
      sectionTextStyle={styles.sectionText}
      cancelStyle={styles.cancel}
      cancelTextStyle={styles.cancelText}
    />
  );
}

/** Each row is a control of its own: the library's have no role, and all but one hide from TalkBack. */
function buildRows<Value>(
  options: SelectOption<Value>[],
  selectedValue: unknown,
  onSelect: (value: Value) => void,
): IOption[] {
  return options.flatMap(({ value, label, group }, index) => {
    const isSelected = value === selectedValue;
    const row: IOption = {
      key: `option:${value}`,
      label,
      component: (
        <Pressable
          role="radio"
          aria-label={label}
          aria-checked={isSelected}
          onPress={() => onSelect(value)}
          className="min-h-[48px] flex-row items-center gap-3 py-2 active:opacity-70"
        >
          <Text variant="bodyMedium" color={isSelected ? 'accentText' : 'text'} className="flex-1">
            {label}
          </Text>
          {isSelected && <Icon name="checkmark-circle" color="accentText" />}
        </Pressable>
      ),
    };
    const startsGroup = group && group !== options[index - 1]?.group;
    return startsGroup ? [{ key: `group:${group}`, label: group, section: true }, row] : [row];
  });
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
  overlay: { backgroundColor: colors.scrim, paddingHorizontal: spacing.gutter },
  list: { backgroundColor: colors.surface, borderRadius: radii.card, padding: 10 },
  option: { padding: 0, borderBottomColor: colors.outline },
  section: { paddingHorizontal: 0, paddingTop: 16, paddingBottom: 4, borderBottomWidth: 0 },
  sectionText: { ...typography.captionStrong, color: colors.accentText, textAlign: 'left' },
  cancel: {
    minHeight: sizes.control,
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.poster,
  },
  cancelText: { ...typography.subheading, color: colors.text },
});
