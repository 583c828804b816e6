import { IconButton } from '../basics/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'value' | 'onChangeText' | 'maxLength' | 'hint' | 'autoFocus' | 'className'
> {
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      {...props}
      label={props.placeholder}
      isLabelHidden
      icon="search"
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            color="iconMuted"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
