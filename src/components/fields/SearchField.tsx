import { StyleSheet, View } from 'react-native';

import type { TextFieldProps } from './TextField';
import { TextField } from './TextField';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { useIsVeryNarrowWindow } from '../layout/windowSize';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const placeholder = useIsVeryNarrowWindow() ? t('common.search') : props.label;
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon="close-circle"
        variant="plain"
        color="textSecondary"
        accessibilityLabel={t('common.clearSearch')}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      role="searchbox"
      icon="search"
      size="small"
      isLabelHidden
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.gap },
});
